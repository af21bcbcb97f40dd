import { useFocusEffect } from '@react-navigation/native';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { useRegion } from 'stores/settings';
import { Button } from 'ui/components/Button';
import { IconButton } from 'ui/components/IconButton';
import { ProgressBar } from 'ui/components/ProgressBar';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { SearchField } from 'ui/components/SearchField';
import { useFormat } from 'ui/hooks/useFormat';
import { ReminderButton } from 'ui/widgets/ReminderButton';

/** Home's title with the roster's age or loading progress, or the name filter while that is open. */
export function HomeHeader({ roster, isLoadingRows, filter }) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    const isOnline = useIsOnline();
    const region = t(`common.regions.${useRegion()}`);

    if (filter.isOpen) {
        return <NameFilter filter={filter} />;
    }

    const total = roster?.characters.length;
    const loaded = total - roster?.pendingCount;
    let subtitle = region;
    if (isLoadingRows) {
        subtitle = t('home.loadingRows', { loaded, count: total });
    } else if (isOnline && roster?.updatedAt) {
        subtitle = t('home.updated', { region, time: formatRecentTime(roster.updatedAt) });
    }

    return (
        <View style={styles.header}>
            <ScreenHeader title={t('home.title')} subtitle={subtitle}>
                {filter.isAvailable && (
                    <IconButton icon={MagnifierIcon} label={t('home.filter.label')} onPress={filter.open} />
                )}
                <ReminderButton />
            </ScreenHeader>
            {isLoadingRows && <ProgressBar progress={loaded / total} label={subtitle} style={styles.progress} />}
        </View>
    );
}

function NameFilter({ filter: { text, setText, close } }) {
    const { t } = useTranslation();

    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                close();
                return true;
            });
            return () => subscription.remove();
        }, [close])
    );

    return (
        <View style={styles.filter}>
            <SearchField
                autoFocus
                label={t('home.filter.label')}
                value={text}
                onChangeText={setText}
                style={styles.filterField}
            />
            <Button variant='text' label={t('common.cancel')} onPress={close} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: 2 },
    // The bar overlays the header's padding, so the list does not move when a refresh starts.
    progress: { position: 'absolute', left: spacing.screen, right: spacing.screen, bottom: 5, height: 4 },
    filter: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
    filterField: { flex: 1 }
});
