import { CloseCircleIcon } from '@solar-icons/react-native/linear/close-circle';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, spacing } from 'assets/theme';
import { IconButton } from 'ui/components/IconButton';
import { Icon } from 'ui/primitives/Icon';

/**
 * A search box with a clear button.
 *
 * @param {object} props Also accepts the props of TextInput.
 * @param {string} props.label The placeholder, also read by screen readers.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {boolean} [props.disabled]
 */
export function SearchField({ label, value, onChangeText, disabled = false, style, ...inputProps }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.field, disabled && styles.disabled, style]}>
            <Icon icon={MagnifierIcon} size={20} color={colors.textSecondary} />
            <TextInput
                role='searchbox'
                aria-label={label}
                aria-disabled={disabled}
                editable={!disabled}
                placeholder={label}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accent}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize='none'
                autoCorrect={false}
                keyboardAppearance='dark'
                returnKeyType='search'
                style={styles.input}
                {...inputProps}
            />
            {value !== '' && !disabled && (
                <IconButton
                    plain
                    icon={CloseCircleIcon}
                    color={colors.textSecondary}
                    label={t('common.clear')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.card,
        paddingRight: spacing.xs,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.track
    },
    disabled: { opacity: 0.5 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text
    }
});
