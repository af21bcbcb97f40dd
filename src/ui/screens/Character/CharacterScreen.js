import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCharacters } from 'api/characters';
import { spacing } from 'assets/theme';
import { useSession } from 'stores/session';
import { EmptyState } from 'ui/components/EmptyState';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { CharacterDetail } from 'ui/screens/Character/CharacterDetail';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { QueryPlaceholder } from 'ui/widgets/QueryView';

/**
 * One character. It opens at once from the roster row, and its tabs fill in.
 *
 * @param {{route: {params: {characterId: string, tab?: string}}, navigation: object}} props
 */
export function CharacterScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { characterId, tab } = route.params;
    const rosterQuery = useCharacters();
    const character = rosterQuery.data?.characters.find((row) => row.id === characterId);

    if (character) {
        return <CharacterDetail key={character.id} character={character} initialTab={tab} />;
    }
    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenHeader title={t('character.title')} onBack={navigation.goBack} />
            <View style={styles.content}>
                <MissingCharacter rosterQuery={rosterQuery} onBack={navigation.goBack} />
            </View>
        </Screen>
    );
}

function MissingCharacter({ rosterQuery, onBack }) {
    const { t } = useTranslation();
    const session = useSession();

    if (!session) {
        return <GuestPrompt title={t('character.guest.title')} message={t('character.guest.message')} />;
    }
    if (!rosterQuery.data) {
        return <QueryPlaceholder query={rosterQuery} />;
    }
    return (
        <EmptyState
            glyph='hooded-figure'
            title={t('character.removed.title')}
            message={t('character.removed.message')}
            actionLabel={t('character.removed.action')}
            onAction={onBack}
        />
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, paddingHorizontal: spacing.screen }
});
