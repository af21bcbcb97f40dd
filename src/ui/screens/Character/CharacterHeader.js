import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { StructureIcon } from '@solar-icons/react-native/linear/structure';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, withAlpha } from 'assets/theme';
import { IconButton } from 'ui/components/IconButton';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { Glyph } from 'ui/primitives/Glyph';
import { Gradient } from 'ui/primitives/Gradient';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { CharacterIcon } from 'ui/widgets/CharacterIcon';
import { getClassColor, getClassGlyph } from 'ui/widgets/classAppearance';

/** The secondary text colour lacks contrast on the tint of a light class colour. */
const SUBTITLE_COLOR = withAlpha(colors.text, 0.85);

/**
 * The portrait, name and actions on a tint of the class colour. Its children are the tab pills.
 *
 * @param {{character: import('api/characters').Character, onBack: () => void, onLoadTalents?: () => void}} props
 */
export function CharacterHeader({ character, onBack, onLoadTalents, children }) {
    const { t } = useTranslation();
    const formatSpecTitle = useSpecTitle();
    const insets = useSafeAreaInsets();
    const classColor = getClassColor(character.classId);

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
            <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
                <Gradient colors={[withAlpha(classColor, 0.26), withAlpha(classColor, 0)]} direction='vertical' />
                <Glyph name={getClassGlyph(character.classId)} size={190} color={classColor} style={styles.watermark} />
            </View>
            <View style={[styles.row, styles.actions]}>
                <IconButton icon={AltArrowLeftIcon} label={t('common.back')} onPress={onBack} />
                {onLoadTalents && (
                    <Touchable label={t('character.loadTalents')} onPress={onLoadTalents} style={styles.loadTalents}>
                        <Icon icon={StructureIcon} size={20} color={colors.accent} />
                        <Text weight='medium'>{t('character.loadTalents')}</Text>
                    </Touchable>
                )}
            </View>
            <View style={styles.row}>
                <CharacterIcon character={character} size={64} />
                <View style={styles.titles}>
                    <Text variant='title' role='heading' numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
                        {character.name}
                    </Text>
                    <Text variant='caption' color={SUBTITLE_COLOR} numberOfLines={2}>
                        {formatSubtitle(character, formatSpecTitle(character), t)}
                    </Text>
                </View>
            </View>
            {children}
        </View>
    );
}

function formatSubtitle(
    { line, level, className, specName, realmName, rulesetName, faction, itemLevel },
    specTitle,
    t
) {
    const levelAndClass = t('character.header.levelAndClass', { level, className });
    const parts =
        line === 'forever'
            ? [levelAndClass, rulesetName, t(`character.factions.${faction}`)]
            : [
                  specName ? specTitle : levelAndClass,
                  realmName,
                  itemLevel && t('character.header.itemLevel', { itemLevel })
              ];
    return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm, paddingBottom: spacing.sm },
    backdrop: { overflow: 'hidden', pointerEvents: 'none' },
    watermark: { position: 'absolute', right: -24, bottom: 10, opacity: 0.11 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card, paddingHorizontal: spacing.screen },
    actions: { justifyContent: 'space-between', marginBottom: spacing.xs },
    loadTalents: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderRadius: radii.md,
        backgroundColor: withAlpha(colors.background, 0.6)
    },
    titles: { flex: 1 }
});
