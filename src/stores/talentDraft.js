import { z } from 'zod';
import { createId } from 'domain/id';
import { talentBuildSchema } from 'domain/talents/build';
import { createPersistedStore } from 'stores/persistence';

/** @typedef {z.infer<typeof draftSchema>} TalentDraft */

const MAX_UNDO_COUNT = 200;

const draftSchema = talentBuildSchema.pick({ specId: true, heroTreeId: true, nodes: true, source: true }).extend({
    /** Changes whenever another build is opened. */
    id: z.string(),
    /** The saved build that Save replaces. */
    buildId: z.string().nullable(),
    isEdited: z.boolean(),
    /** Entries that a patch invalidated and that an edit has since removed from nodes. */
    droppedCount: z.int()
});

/** The build that is open in the calculator. `draft` survives a restart; its undo `history` does not. */
export const useTalentDraftStore = createPersistedStore({
    name: 'talentDraft',
    version: 1,
    schemas: { draft: draftSchema.nullable() },
    defaults: { draft: null, history: [] }
});

function setDraft(draft, history) {
    useTalentDraftStore.setState({ history });
    useTalentDraftStore.save({ draft });
}

/** Returns whether replacing the draft would lose points that the player placed. */
export function hasUnsavedWork() {
    const { draft } = useTalentDraftStore.getState();
    return draft !== null && draft.isEdited && draft.nodes.length > 0;
}

/**
 * Replaces the draft. The caller asks first when hasUnsavedWork.
 * @param {Pick<TalentDraft, 'specId' | 'heroTreeId'> & Partial<TalentDraft>} content
 */
export function openDraft({ specId, heroTreeId, nodes = [], source = 'manual', buildId = null, isEdited = false }) {
    setDraft({ id: createId(), specId, heroTreeId, nodes, source, buildId, isEdited, droppedCount: 0 }, []);
}

/**
 * Changes the draft as one step that can be undone.
 * @param {Partial<TalentDraft>} changes
 */
export function editDraft(changes) {
    const { draft, history } = useTalentDraftStore.getState();
    setDraft({ ...draft, ...changes, isEdited: true }, [...history, draft].slice(-MAX_UNDO_COUNT));
}

/** Reverts the last editDraft. */
export function undoDraftEdit() {
    const { history } = useTalentDraftStore.getState();
    if (history.length > 0) {
        setDraft(history.at(-1), history.slice(0, -1));
    }
}

/**
 * Records that the draft was saved as buildId. Every earlier state then differs from the saved build.
 * @param {string} buildId
 * @param {Partial<TalentDraft>} changes
 */
export function linkDraftToBuild(buildId, changes) {
    const { draft, history } = useTalentDraftStore.getState();
    setDraft(
        { ...draft, ...changes, buildId },
        history.map((earlierDraft) => ({ ...earlierDraft, buildId, isEdited: true }))
    );
}
