import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { EngineWebView } from './EngineWebView';
import { PhoneApp } from './PhoneApp';
import { createPhoneServices } from './phoneServices';

// The first render loads React Native's lazy modules, which takes seconds.
configure({ asyncUtilTimeout: 30_000 });

function renderOpenPage() {
  const { engineTransport } = createPhoneServices();
  const listener = { onMessage: jest.fn(), onTerminate: jest.fn() };
  const postMessage = jest.fn();
  const page = engineTransport.openPage(listener);
  render(<EngineWebView transport={engineTransport} />, { createNodeMock: () => ({ postMessage }) });
  return { page, listener, postMessage, webViewProps: screen.UNSAFE_getByType('WebView').props };
}

describe('the app with the real phone services', () => {
  it('shows the empty library without starting the engine', async () => {
    render(<PhoneApp services={createPhoneServices()} />);
    expect(await screen.findByText('No documents yet')).toBeVisible();
    expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  });

  it.each([
    ['Tools', 'Everything works offline'],
    ['Settings', 'Unlocked'],
  ])('opens the %s tab', async (name, expectedText) => {
    render(<PhoneApp services={createPhoneServices()} />);
    fireEvent.press(await screen.findByRole('tab', { name }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('EngineWebView', () => {
  it('carries messages in both directions', () => {
    const { page, listener, postMessage, webViewProps } = renderOpenPage();
    page.postMessage('request');
    webViewProps.onMessage({ nativeEvent: { data: 'response' } });
    expect([postMessage.mock.calls, listener.onMessage.mock.calls]).toEqual([[['request']], [['response']]]);
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s as the end of the page', (eventName) => {
    const { listener, webViewProps } = renderOpenPage();
    webViewProps[eventName]();
    expect(listener.onTerminate).toHaveBeenCalled();
  });

  it('unmounts the WebView of a closed page', () => {
    const { page } = renderOpenPage();
    act(() => page.close());
    expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  });

  it('refuses to navigate away from the engine page', () => {
    expect(renderOpenPage().webViewProps.onShouldStartLoadWithRequest({ url: 'https://localhost.example/' })).toBe(
      false,
    );
  });
});
