import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscoverCharacters, useSetCharacterPreference } from 'api/characters';
import { useApiCache } from 'api/queries';
import { openSignIn, useSession } from 'stores/session';
import { showToast } from 'stores/toast';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { useRosterRefresh } from 'ui/hooks/useRosterRefresh';

/** Returns what the player can do to the roster. A failure shows a toast. */
export function useRosterActions() {
    const { t } = useTranslation();
    const session = useSession();
    const cache = useApiCache();
    const getErrorMessage = useErrorMessage();

    function showError(error) {
        // An expired session has its own dialog and banner.
        if (error.kind === 'expired') {
            return;
        }
        const needsSignIn = error.code === 'publisher_sign_in_required';
        const signInAction = { actionLabel: t('common.signIn'), onAction: openSignIn };
        showToast(getErrorMessage(error, 'home'), needsSignIn ? signInAction : undefined);
    }

    const rosterRefresh = useRosterRefresh();
    const discoverMutation = useDiscoverCharacters();
    const { mutate: setPreference } = useSetCharacterPreference({ onError: showError });

    function refresh() {
        ['/week', '/affixes'].forEach(cache.invalidate);
        if (session) {
            rosterRefresh.refresh();
        }
    }

    function discover() {
        discoverMutation.mutate(undefined, {
            onSuccess: ({ addedCount: count }) =>
                showToast(count > 0 ? t('home.discover.found', { count }) : t('home.discover.none')),
            onError: showError
        });
    }

    const hide = useCallback(
        ({ id, name }) => {
            const setHidden = (value) => setPreference({ characterId: id, name: 'hidden', value });
            setHidden(true);
            showToast(t('home.actions.hiddenToast', { name }), {
                actionLabel: t('common.undo'),
                onAction: () => setHidden(false)
            });
        },
        [setPreference, t]
    );

    return {
        refresh,
        isRefreshing: rosterRefresh.isRefreshing,
        discover,
        isDiscovering: discoverMutation.isPending,
        togglePinned: ({ id, pinned }) => setPreference({ characterId: id, name: 'pinned', value: !pinned }),
        toggleHidden: ({ id, hidden }) => setPreference({ characterId: id, name: 'hidden', value: !hidden }),
        hide
    };
}
