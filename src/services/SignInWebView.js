import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from 'assets/theme';

/**
 * @typedef {object} SignInViewProps
 * @property {string} authorizeUrl
 * @property {(code: string) => void} onCode
 * @property {() => void} onCancel
 * @property {(errorCode?: string) => void} onError Receives the server's error code, when there is one.
 */

/**
 * Shows the publisher's sign-in page, and reports one outcome when our server redirects to /auth/complete.
 * It keeps no cookies and injects no script.
 * @param {SignInViewProps} props
 */
export function SignInWebView({ authorizeUrl, onCode, onCancel, onError }) {
    const isFinishedRef = useRef(false);
    const callbackUrl = new URL(authorizeUrl).searchParams.get('redirect_uri');
    const completeUrl = callbackUrl.replace(/callback$/, 'complete');

    function finish(reportOutcome) {
        if (!isFinishedRef.current) {
            isFinishedRef.current = true;
            reportOutcome();
        }
    }

    /** Returns whether the web view should load the URL. */
    function handleNavigation({ url }) {
        if (!url.startsWith(`${completeUrl}?`)) {
            return true;
        }
        const query = new URL(url).searchParams;
        if (query.has('code')) {
            finish(() => onCode(query.get('code')));
        } else if (query.get('error') === 'access_denied') {
            finish(onCancel);
        } else {
            finish(() => onError(query.get('error')));
        }
        return false;
    }

    // The publisher's own 4xx pages, such as the one for a wrong password, let the player try again.
    function handleHttpError({ nativeEvent: { url, statusCode } }) {
        if (statusCode >= 500 || url.startsWith(callbackUrl)) {
            finish(onError);
        }
    }

    return (
        <WebView
            source={{ uri: authorizeUrl }}
            incognito
            startInLoadingState
            renderLoading={() => <ActivityIndicator color={colors.accent} style={styles.loading} />}
            style={styles.page}
            onShouldStartLoadWithRequest={handleNavigation}
            // Android loads the URL anyway when JavaScript answers the request above too late.
            onNavigationStateChange={handleNavigation}
            onHttpError={handleHttpError}
            onError={() => finish(onError)}
            onContentProcessDidTerminate={() => finish(onError)}
            onRenderProcessGone={() => finish(onError)}
        />
    );
}

const styles = StyleSheet.create({
    page: { backgroundColor: colors.background },
    loading: { position: 'absolute', inset: 0, backgroundColor: colors.background }
});
