import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SkeletonRows } from 'ui/components/SkeletonRows';
import { BoardHeader, BoardSkeletonRows } from './BoardRows';
import { REWARD_ICON_SIZE } from './ClosestRewards';
import { sectionStyles } from './styles';

/** The Vault tab's shape while the roster loads. */
export function VaultSkeleton() {
    const { t } = useTranslation();
    return (
        <>
            <View style={sectionStyles.section}>
                <SectionTitle title={t('vault.closest.title')} />
                <SkeletonRows count={3} tileSize={REWARD_ICON_SIZE} />
            </View>
            <View>
                <BoardHeader />
                <BoardSkeletonRows count={4} />
            </View>
        </>
    );
}
