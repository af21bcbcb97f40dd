import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuildsStore } from 'stores/builds';
import { editDraft, hasUnsavedWork, openDraft, useTalentDraftStore } from 'stores/talentDraft';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { showCalculatorToast } from './showCalculatorToast';

/**
 * Decides which build is open. Every way of replacing the draft passes through here, and asks before losing work.
 * @param {import('@react-navigation/native').NavigationProp<any>} navigation
 * @param {{characterId?: string, buildId?: string}} [params]
 */
export function useTalentsScreen(navigation, { characterId, buildId } = {}) {
    const { t } = useTranslation();
    const formatSpecTitle = useSpecTitle();
    const draft = useTalentDraftStore((state) => state.draft);
    const [openSheetName, setOpenSheetName] = useState(null);
    const [pendingRequest, setPendingRequest] = useState(null);

    const closeSheet = useCallback(() => setOpenSheetName(null), []);
    const clearParams = useCallback(
        () => navigation.setParams({ characterId: undefined, buildId: undefined }),
        [navigation]
    );

    const completeRequest = useCallback(({ content, successMessage }) => {
        openDraft(content);
        setPendingRequest(null);
        setOpenSheetName(null);
        if (successMessage) {
            showCalculatorToast(successMessage);
        }
    }, []);

    const requestOpen = useCallback(
        (request) => {
            const discardsWork = hasUnsavedWork();
            if (discardsWork || request.otherSpecName) {
                setPendingRequest({ ...request, discardsWork });
            } else {
                completeRequest(request);
            }
        },
        [completeRequest]
    );

    useEffect(() => {
        const build = useBuildsStore.getState()[buildId];
        if (build) {
            clearParams();
            requestOpen({ content: { ...build, buildId } });
        }
    }, [buildId, clearParams, requestOpen]);

    const openLoadout = useCallback(
        (loadout) => {
            clearParams();
            requestOpen({ content: { ...loadout, source: 'loaded' } });
        },
        [clearParams, requestOpen]
    );

    function pickSpec({ specId, heroTreeId }) {
        if (specId !== draft?.specId) {
            requestOpen({ content: { specId, heroTreeId } });
            return;
        }
        if (heroTreeId !== draft.heroTreeId) {
            editDraft({ heroTreeId });
        }
        closeSheet();
    }

    function importBuild(talents, content) {
        const isOtherSpec = draft !== null && draft.specId !== talents.specId;
        requestOpen({
            content: { ...content, specId: talents.specId, isEdited: true },
            otherSpecName: isOtherSpec && formatSpecTitle(talents),
            successMessage: t('talents.transfer.imported')
        });
    }

    const confirmation = pendingRequest && {
        ...describeRequest(t, pendingRequest),
        destructive: pendingRequest.discardsWork,
        onConfirm: () => completeRequest(pendingRequest),
        onCancel: () => setPendingRequest(null)
    };

    return {
        draft,
        characterId,
        openSheetName,
        confirmation,
        setOpenSheetName,
        closeSheet,
        clearParams,
        openLoadout,
        pickSpec,
        importBuild
    };
}

function describeRequest(t, { otherSpecName, discardsWork }) {
    if (otherSpecName) {
        return {
            title: t('talents.switch.title', { name: otherSpecName }),
            message: t(discardsWork ? 'talents.switch.messageWithUnsavedWork' : 'talents.switch.message'),
            confirmLabel: t('talents.switch.confirm')
        };
    }
    return {
        title: t('talents.discard.title'),
        message: t('talents.discard.message'),
        confirmLabel: t('talents.discard.confirm'),
        cancelLabel: t('talents.discard.cancel')
    };
}
