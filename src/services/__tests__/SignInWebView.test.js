import { render, screen } from '@testing-library/react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- The class has no top-level export.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import { SignInWebView } from 'services/SignInWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const AUTHORIZE_URL = 'https://publisher.test/authorize?redirect_uri=https%3A%2F%2Fapi.test%2Fauth%2Fcallback&state=s';

function renderWebView() {
    const outcomes = [];
    render(
        <SignInWebView
            authorizeUrl={AUTHORIZE_URL}
            onCode={(code) => outcomes.push(`code ${code}`)}
            onCancel={() => outcomes.push('cancel')}
            onError={(errorCode) => outcomes.push(errorCode ?? 'error')}
        />
    );
    return { outcomes, webView: screen.root.props };
}

// A phone has React Native's partial URL class, not Node's.
beforeAll(() => {
    global.URL = ReactNativeUrl;
});

test('opens the authorize URL in a private session', () => {
    const { webView } = renderWebView();

    expect(webView).toMatchObject({ source: { uri: AUTHORIZE_URL }, incognito: true });
});

test('has no script access to the page', () => {
    const { webView } = renderWebView();

    expect(Object.keys(webView).filter((name) => /^injected|^onMessage$/.test(name))).toEqual([]);
});

test.each([
    { query: 'code=a-b_c', expected: 'code a-b_c' },
    { query: 'error=access_denied', expected: 'cancel' },
    { query: 'error=scope_declined', expected: 'scope_declined' }
])('reports /auth/complete?$query as "$expected" without loading it', ({ query, expected }) => {
    const { outcomes, webView } = renderWebView();

    const shouldLoad = webView.onShouldStartLoadWithRequest({ url: `https://api.test/auth/complete?${query}` });

    expect({ outcomes, shouldLoad }).toEqual({ outcomes: [expected], shouldLoad: false });
});

test.each(['https://api.test/auth/callback?code=publisher-code', 'https://other.test/auth/complete?code=other-code'])(
    'loads %s without taking its code',
    (url) => {
        const { outcomes, webView } = renderWebView();

        const shouldLoad = webView.onShouldStartLoadWithRequest({ url });

        expect({ outcomes, shouldLoad }).toEqual({ outcomes: [], shouldLoad: true });
    }
);

test('reports one outcome when Android loads the final page anyway', () => {
    const { outcomes, webView } = renderWebView();
    const url = 'https://api.test/auth/complete?code=abc';

    webView.onNavigationStateChange({ url });
    webView.onShouldStartLoadWithRequest({ url });
    webView.onError();

    expect(outcomes).toEqual(['code abc']);
});

test('reports a page that fails to load', () => {
    const { outcomes, webView } = renderWebView();

    webView.onError();

    expect(outcomes).toEqual(['error']);
});

test.each([
    { url: 'https://publisher.test/login', statusCode: 503, expected: ['error'] },
    { url: 'https://publisher.test/login', statusCode: 401, expected: [] },
    { url: 'https://api.test/auth/callback?state=s', statusCode: 400, expected: ['error'] }
])('reports status $statusCode from $url as $expected', ({ url, statusCode, expected }) => {
    const { outcomes, webView } = renderWebView();

    webView.onHttpError({ nativeEvent: { url, statusCode } });

    expect(outcomes).toEqual(expected);
});
