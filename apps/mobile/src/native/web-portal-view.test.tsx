import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { WebPortalView } from './web-portal-view';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

const RETURN_URL = 'https://api.example.com/connections/return';

function renderPortal() {
  const handlers = { onReturn: jest.fn(), onError: jest.fn() };
  render(<WebPortalView url="https://broker.example.com" returnUrl={RETURN_URL} {...handlers} />);
  const webView = screen.UNSAFE_getByType(WebView);
  const navigateTo = (url: string) => webView.props.onShouldStartLoadWithRequest({ url });
  return { ...handlers, webView, navigateTo };
}

describe('WebPortalView', () => {
  it('cancels the return navigation and reports its URL', () => {
    const { navigateTo, onReturn } = renderPortal();

    expect(navigateTo(`${RETURN_URL}?code=1`)).toBe(false);
    expect(onReturn).toHaveBeenCalledWith(`${RETURN_URL}?code=1`);
  });

  it.each([
    ['https://broker.example.com/login', true],
    ['tel:5550100', false],
  ])('answers a navigation to %s with %s', (url, expected) => {
    expect(renderPortal().navigateTo(url)).toBe(expected);
  });

  it('reports a 404 of the first page', () => {
    const { webView, onError } = renderPortal();

    webView.props.onHttpError({ nativeEvent: { statusCode: 404 } });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it.each([
    [401, 0],
    [503, 1],
  ])('reports a %i of a later page %i times', (statusCode, expectedCount) => {
    const { webView, onError } = renderPortal();
    webView.props.onLoad();

    webView.props.onHttpError({ nativeEvent: { statusCode } });

    expect(onError).toHaveBeenCalledTimes(expectedCount);
  });

  it('ignores an error after the return navigation', () => {
    const { webView, navigateTo, onError } = renderPortal();
    navigateTo(RETURN_URL);

    webView.props.onError();

    expect(onError).not.toHaveBeenCalled();
  });
});
