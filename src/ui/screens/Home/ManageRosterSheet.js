import { PinIcon as BoldPinIcon } from '@solar-icons/react-native/bold/pin';
import { EyeIcon } from '@solar-icons/react-native/linear/eye';
import { EyeClosedIcon } from '@solar-icons/react-native/linear/eye-closed';
import { PinIcon } from '@solar-icons/react-native/linear/pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { BottomSheet } from 'ui/components/BottomSheet';
import { IconButton } from 'ui/components/IconButton';
import { Text } from 'ui/primitives/Text';
import { CharacterIcon } from 'ui/widgets/CharacterIcon';
import { getClassColor } from 'ui/widgets/classAppearance';

/** Every character, the hidden ones first, each with a pin button and a hide button. */
export function ManageRosterSheet({ characters, actions, onClose }) {
    const { t } = useTranslation();

    // The order is fixed while the sheet is open, so a row does not move under the player's finger.
    const [initiallyHiddenIds] = useState(() => new Set(characters.filter(({ hidden }) => hidden).map(({ id }) => id)));
    const rows = [...characters].sort((a, b) => initiallyHiddenIds.has(b.id) - initiallyHiddenIds.has(a.id));

    return (
        <BottomSheet visible scrollable={false} title={t('home.manage.title')} onClose={onClose}>
            <FlatList
                data={rows}
                initialNumToRender={14}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => <ManagedRow character={item} actions={actions} />}
                ListHeaderComponent={
                    <Text variant='caption' color={colors.textSecondary} style={styles.hint}>
                        {t('home.manage.hint')}
                    </Text>
                }
            />
        </BottomSheet>
    );
}

function ManagedRow({ character, actions }) {
    const { t } = useTranslation();
    const { name, level, classId, realmName, rulesetName, pinned, hidden } = character;
    const description = [hidden && t('home.manage.hidden'), t('home.row.level', { level }), realmName || rulesetName];
    return (
        <View style={styles.row}>
            <CharacterIcon character={character} size={36} />
            <View style={styles.names}>
                <Text
                    weight='semibold'
                    color={hidden ? colors.textSecondary : getClassColor(classId)}
                    numberOfLines={1}
                >
                    {name}
                </Text>
                <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
                    {description.filter(Boolean).join(' · ')}
                </Text>
            </View>
            <IconButton
                plain
                icon={pinned ? BoldPinIcon : PinIcon}
                color={pinned ? colors.accent : colors.textSecondary}
                label={t(pinned ? 'home.actions.unpinNamed' : 'home.actions.pinNamed', { name })}
                onPress={() => actions.togglePinned(character)}
            />
            <IconButton
                plain
                icon={hidden ? EyeClosedIcon : EyeIcon}
                color={hidden ? colors.accentPink : colors.textSecondary}
                label={t(hidden ? 'home.actions.unhideNamed' : 'home.actions.hideNamed', { name })}
                onPress={() => actions.toggleHidden(character)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingBottom: spacing.screen },
    hint: { marginBottom: spacing.sm, marginRight: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
    names: { flex: 1, marginLeft: spacing.md }
});
