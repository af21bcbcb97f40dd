import { createId } from 'domain/id';
import { talentBuildSchema } from 'domain/talents/build';
import { createPersistedCollection } from 'stores/persistence';

/** @typedef {import('domain/talents/build').TalentBuild} TalentBuild */

/** The saved talent builds, by id. They belong to the device, so they outlive sign-out. */
export const useBuildsStore = createPersistedCollection({ name: 'builds', version: 1, schema: talentBuildSchema });

/**
 * Updates the build with buildId, or creates one when there is none.
 * @param {string | null} buildId
 * @param {Partial<TalentBuild>} fields
 * @returns {Promise<{id: string, isStored: boolean}>} isStored is false when the device refused the write.
 */
export async function saveBuild(buildId, fields) {
    const now = Date.now();
    const existing = useBuildsStore.getState()[buildId] ?? { id: createId(), createdAt: now };
    const isStored = await useBuildsStore.save({ [existing.id]: { ...existing, ...fields, updatedAt: now } });
    return { id: existing.id, isStored };
}
