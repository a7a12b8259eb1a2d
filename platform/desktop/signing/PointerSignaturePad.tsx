import { useImperativeHandle, useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { getDistance, type Point } from '@/domain/geometry';
import { SIGNATURE_INK_COLOR } from '@/domain/security/signature';
import { MIN_POINT_DISTANCE, STROKE_WIDTH, getStrokeCurves, type Stroke } from '@/domain/security/strokes';
import type { SignaturePadProps } from '@/services/signing/SignaturePad';

type PadEvent = PointerEvent<SVGSVGElement>;

const PAD_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
};

function formatPath(stroke: Stroke): string {
  const formatPoint = ({ x, y }: Point): string => `${x},${y}`;
  return `M${formatPoint(stroke[0])}C${getStrokeCurves(stroke).flat().map(formatPoint).join(' ')}`;
}

/** Draws with a mouse, pen or finger. The path is updated directly, so a stroke never waits for a render. */
export function PointerSignaturePad({ ref, onStrokesChange }: SignaturePadProps): ReactElement {
  const pathRef = useRef<SVGPathElement>(null);
  const strokesRef = useRef<Stroke[]>([]);
  const activePointerIdRef = useRef<number | null>(null);

  function drawStrokes(): void {
    pathRef.current?.setAttribute('d', strokesRef.current.map(formatPath).join(''));
  }

  function addPoints(event: PadEvent, samples: globalThis.PointerEvent[]): void {
    const stroke = strokesRef.current[strokesRef.current.length - 1];
    const { left, top } = event.currentTarget.getBoundingClientRect();
    for (const { clientX, clientY, timeStamp } of samples) {
      const point = { x: clientX - left, y: clientY - top, t: Math.round(timeStamp) };
      const lastPoint = stroke.at(-1);
      if (!lastPoint || getDistance(lastPoint, point) > MIN_POINT_DISTANCE) stroke.push(point);
    }
    drawStrokes();
  }

  function beginStroke(event: PadEvent): void {
    if (event.button !== 0 || activePointerIdRef.current !== null) return;
    activePointerIdRef.current = event.pointerId;
    event.currentTarget.setPointerCapture(event.pointerId);
    strokesRef.current = [...strokesRef.current, []];
    addPoints(event, [event.nativeEvent]);
  }

  function extendStroke(event: PadEvent): void {
    // The browser merges the samples of one frame into one event.
    if (event.pointerId === activePointerIdRef.current) addPoints(event, event.nativeEvent.getCoalescedEvents());
  }

  function endStroke(event: PadEvent): void {
    if (event.pointerId !== activePointerIdRef.current) return;
    activePointerIdRef.current = null;
    onStrokesChange(strokesRef.current);
  }

  useImperativeHandle(ref, () => ({
    clearStrokes() {
      strokesRef.current = [];
      activePointerIdRef.current = null;
      drawStrokes();
      onStrokesChange([]);
    },
  }));

  return (
    <svg
      style={PAD_STYLE}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
      onPointerCancel={endStroke}
    >
      <path
        ref={pathRef}
        fill="none"
        stroke={SIGNATURE_INK_COLOR}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
