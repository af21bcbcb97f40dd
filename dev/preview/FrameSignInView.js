import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * Stands in for the sign-in web view. The development server's /auth/complete page posts its query to this window.
 * @param {import('services/SignInWebView').SignInViewProps} props
 */
export function FrameSignInView({ authorizeUrl, onCode, onCancel, onError }) {
    const frameRef = useRef(null);

    useEffect(() => {
        function handleMessage({ source, data }) {
            if (source !== frameRef.current.contentWindow || data.type !== 'sign-in-complete') {
                return;
            }
            const query = new URLSearchParams(data.search);
            if (query.has('code')) {
                onCode(query.get('code'));
            } else if (query.get('error') === 'access_denied') {
                onCancel();
            } else {
                onError(query.get('error'));
            }
        }

        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, [onCode, onCancel, onError]);

    return <iframe ref={frameRef} title='Sign-in page' src={authorizeUrl} style={FRAME_STYLE} />;
}
