import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { findSpec } from 'domain/talents/build';
import { CardRow } from 'ui/components/CardRow';
import { IconButton } from 'ui/components/IconButton';
import { useFormat } from 'ui/hooks/useFormat';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { Text } from 'ui/primitives/Text';
import { getClassColor } from 'ui/widgets/classAppearance';
import { SpecIcon } from 'ui/widgets/SpecIcon';

/**
 * One saved build. The name of its spec is left out while classes is not loaded.
 * @param {object} props Also accepts the props of CardRow.
 * @param {import('domain/talents/build').TalentBuild} props.build
 * @param {import('api/schema').components['schemas']['PlayableClass'][]} props.classes
 * @param {() => void} props.onOpen
 * @param {() => void} props.onShowActions
 */
export function BuildRow({ build, classes, onOpen, onShowActions, ...rowProps }) {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const formatSpecTitle = useSpecTitle();
    const match = findSpec(classes, build.specId);
    const specName = match && formatSpecTitle({ specName: match.spec.name, className: match.playableClass.name });
    const pointCount = build.nodes.reduce((sum, node) => sum + node.rank, 0);
    const summary = t('talents.saved.summary', { count: pointCount, date: formatDate(build.updatedAt) });

    return (
        <CardRow
            label={[build.name, specName, summary].filter(Boolean).join(', ')}
            onPress={onOpen}
            trailing={
                <IconButton
                    plain
                    icon={MenuDotsIcon}
                    color={colors.textSecondary}
                    label={t('talents.saved.actions', { name: build.name })}
                    onPress={onShowActions}
                />
            }
            {...rowProps}
        >
            <SpecIcon classId={build.classId} specId={build.specId} size={48} />
            <View style={styles.texts}>
                <Text variant='heading' numberOfLines={2}>
                    {build.name}
                </Text>
                {specName && (
                    <Text variant='caption' weight='medium' color={getClassColor(build.classId)} numberOfLines={1}>
                        {specName}
                    </Text>
                )}
                <Text variant='caption' color={colors.textSecondary}>
                    {summary}
                </Text>
            </View>
        </CardRow>
    );
}

const styles = StyleSheet.create({
    texts: { flex: 1 }
});
