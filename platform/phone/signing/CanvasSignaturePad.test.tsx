import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import type { SignaturePadHandle } from '@/services/signing/SignaturePad';
import { CanvasSignaturePad } from './CanvasSignaturePad';

/** Renders the real library on a mocked WebView. */
function renderPad() {
  const [injectJavaScript, onStrokesChange] = [jest.fn(), jest.fn()];
  const ref = createRef<SignaturePadHandle>();
  render(<CanvasSignaturePad ref={ref} onStrokesChange={onStrokesChange} />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
  const webView = screen.UNSAFE_getByType(WebView);
  const postMessage = (data: string) => fireEvent(webView, 'message', { nativeEvent: { data } });
  return { ref, webView, injectJavaScript, onStrokesChange, postMessage };
}

describe('CanvasSignaturePad', () => {
  it('asks the page for its points when a stroke ends', () => {
    const { postMessage, injectJavaScript } = renderPad();

    postMessage('END');

    expect(injectJavaScript).toHaveBeenCalledWith('getData();true;');
  });

  it("reports the page's points as strokes", () => {
    const { postMessage, onStrokesChange } = renderPad();

    postMessage(JSON.stringify([{ color: 'black', points: [{ x: 1, y: 2, time: 3 }] }]));

    expect(onStrokesChange).toHaveBeenLastCalledWith([[{ x: 1, y: 2, t: 3 }]]);
  });

  it('clears the page', () => {
    const { ref, injectJavaScript } = renderPad();

    ref.current?.clearStrokes();

    expect(injectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
  });

  it('keeps a stroke from scrolling the page or its parent', () => {
    expect(renderPad().webView.props).toMatchObject({
      scrollEnabled: false,
      bounces: false,
      nestedScrollEnabled: true,
    });
  });
});
