import { Button, Text, View } from 'react-native';

/** The code that "Complete sign-in" returns. */
export const SIGN_IN_CODE = 'stand-in-code';

/**
 * Stands in for the publisher's sign-in page in Jest, with one button for each outcome.
 * @param {import('services/SignInWebView').SignInViewProps} props
 */
export function ScriptedSignInView({ authorizeUrl, onCode, onCancel, onError }) {
    return (
        <View>
            <Text>{authorizeUrl}</Text>
            <Button title='Complete sign-in' onPress={() => onCode(SIGN_IN_CODE)} />
            <Button title='Decline sign-in' onPress={() => onCancel()} />
            <Button title='Fail sign-in' onPress={() => onError()} />
        </View>
    );
}
