import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radii, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';

/**
 * A labelled field of a react-hook-form form. The form's error messages are translation keys.
 *
 * @param {object} props Also accepts the props of Paper's TextInput.
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {string} [props.hint] Shown below the field while it has no error.
 * @param {object} [props.errorValues] Values to interpolate into the error message.
 */
export function TextField({ control, name, label, hint, errorValues, style, ...inputProps }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const errorMessage = fieldState.error && t(fieldState.error.message, errorValues);
    return (
        <View style={[styles.field, style]}>
            <Text variant='caption' weight='medium' color={colors.textSecondary} aria-hidden>
                {label}
            </Text>
            <TextInput
                ref={field.ref}
                mode='outlined'
                aria-label={label}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                error={Boolean(errorMessage)}
                keyboardAppearance='dark'
                outlineColor={colors.borderStrong}
                outlineStyle={styles.outline}
                style={styles.input}
                {...inputProps}
            />
            {errorMessage ? (
                <Text variant='caption' color={colors.negative} role='alert' accessibilityLiveRegion='polite'>
                    {errorMessage}
                </Text>
            ) : (
                Boolean(hint) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {hint}
                    </Text>
                )
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    input: { backgroundColor: colors.track },
    outline: { borderRadius: radii.md }
});
