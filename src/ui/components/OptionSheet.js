import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { matchesSearch } from 'domain/search';
import { BottomSheet } from 'ui/components/BottomSheet';
import { SearchField } from 'ui/components/SearchField';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

/**
 * @typedef {object} Option
 * @property {string | number} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('react').ReactNode} [leading]
 * @property {string} [color] The colour of the label.
 */

/**
 * A sheet that picks one value and then closes. Each option has the radio role.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {Option[]} props.options
 * @param {Option['value']} [props.value]
 * @param {(value: Option['value']) => void} props.onChange
 * @param {string} [props.searchLabel] Adds a search field, for long lists.
 */
export function OptionSheet({ visible, onClose, title, options, value, onChange, searchLabel }) {
    const selectValue = (selectedValue) => {
        onClose();
        onChange(selectedValue);
    };
    return (
        <BottomSheet
            visible={visible}
            onClose={onClose}
            title={title}
            scrollable={false}
            fullHeight={Boolean(searchLabel)}
        >
            <OptionList options={options} value={value} onSelect={selectValue} searchLabel={searchLabel} />
        </BottomSheet>
    );
}

function OptionList({ options, value, onSelect, searchLabel }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    return (
        <>
            {Boolean(searchLabel) && (
                <SearchField
                    label={searchLabel}
                    value={searchText}
                    onChangeText={setSearchText}
                    style={styles.search}
                />
            )}
            <FlatList
                data={options.filter((option) => matchesSearch(option.label, searchText))}
                keyExtractor={(option) => String(option.value)}
                initialNumToRender={16}
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                    <OptionRow option={item} isSelected={item.value === value} onPress={() => onSelect(item.value)} />
                )}
                ListEmptyComponent={
                    <Text color={colors.textSecondary} align='center' style={styles.empty}>
                        {t('common.noMatches')}
                    </Text>
                }
            />
        </>
    );
}

function OptionRow({ option, isSelected, onPress }) {
    return (
        <Touchable
            role='radio'
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.row, isSelected && styles.selectedRow]}
        >
            {option.leading}
            <View style={styles.labels}>
                <Text weight={isSelected ? 'semibold' : 'medium'} color={option.color}>
                    {option.label}
                </Text>
                {Boolean(option.description) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {option.description}
                    </Text>
                )}
            </View>
            {isSelected && <Icon icon={CheckCircleIcon} color={colors.accent} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
    list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.screen },
    row: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.md
    },
    selectedRow: { backgroundColor: colors.fill },
    labels: { flex: 1 },
    empty: { padding: spacing.xl }
});
