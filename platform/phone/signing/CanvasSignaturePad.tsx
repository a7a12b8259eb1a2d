import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { SIGNATURE_INK_COLOR } from '@/domain/security/signature';
import { MIN_POINT_DISTANCE, STROKE_WIDTH, type Stroke } from '@/domain/security/strokes';
import type { SignaturePadProps } from '@/services/signing/SignaturePad';

interface PointGroup {
  points: { x: number; y: number; time: number }[];
}

/** Leaves only the canvas of the library's page. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { background: none; border: 0; box-shadow: none; }
  .m-signature-pad--footer, img { display: none; }`;

function parseStrokes(json: string): Stroke[] {
  return (JSON.parse(json) as PointGroup[]).map(({ points }) => points.map(({ x, y, time }) => ({ x, y, t: time })));
}

export function CanvasSignaturePad({ ref, onStrokesChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clearStrokes: () => canvasRef.current?.clearSignature() }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={SIGNATURE_INK_COLOR}
      // These three are radii. A constant width matches the strokes in the PDF.
      minWidth={STROKE_WIDTH / 2}
      maxWidth={STROKE_WIDTH / 2}
      dotSize={STROKE_WIDTH / 2}
      minDistance={MIN_POINT_DISTANCE}
      // On Android this stops an enclosing scroll view from intercepting a vertical stroke.
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      webStyle={PAGE_STYLE}
      webviewContainerStyle={styles.webView}
      onEnd={() => canvasRef.current?.getData()}
      onGetData={(json) => onStrokesChange(parseStrokes(json))}
      onClear={() => onStrokesChange([])}
      // The page loads again, empty, after the system ends its process.
      onLoadEnd={() => onStrokesChange([])}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
