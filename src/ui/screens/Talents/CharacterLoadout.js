import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCharacterLoadout } from 'api/talents';
import { EmptyState } from 'ui/components/EmptyState';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { CalculatorSkeleton } from './CalculatorSkeleton';

/**
 * Stands in for the calculator until a character's loadout has arrived, and explains when it has none.
 * @param {{characterId: string, onLoad: (loadout: object) => void, onCancel: () => void}} props
 */
export function CharacterLoadout({ characterId, onLoad, onCancel }) {
    const { t } = useTranslation();
    const query = useCharacterLoadout(characterId);

    useEffect(() => {
        if (query.data) {
            onLoad(query.data);
        }
    }, [query.data, onLoad]);

    return (
        <>
            <ScreenHeader title={t('talents.title')} subtitle={t('talents.header.loaded')} onBack={onCancel} />
            <ScreenScrollView>
                {query.error?.code === 'loadout_missing' ? (
                    <EmptyState
                        glyph='scroll-unfurled'
                        title={t('talents.loadoutMissing.title')}
                        message={t('talents.loadoutMissing.message')}
                        actionLabel={t('talents.loadoutMissing.action')}
                        onAction={onCancel}
                    />
                ) : (
                    <QueryPlaceholder query={query} skeleton={<CalculatorSkeleton />} />
                )}
            </ScreenScrollView>
        </>
    );
}
