import { z } from 'zod';
import { create } from 'zustand';
import { i18n } from 'stores/i18n';
import { showToast } from 'stores/toast';

/**
 * @typedef {object} PersistedStoreMethods
 * @property {(entries: object) => Promise<boolean>} save Sets entries at once and resolves to whether they were
 *     also written to the device. After a failed write they last until the app closes, and the player is told.
 * @property {(key: string) => Promise<boolean>} remove
 */

/** @typedef {import('zustand').UseBoundStore<any> & PersistedStoreMethods} PersistedStore */

/** Each entry has its own storage key, `store/<name>/<key>`, so a damaged one cannot affect the others. */
const KEY_PREFIX = 'store/';

const envelopeSchema = z.object({ version: z.number().int(), value: z.unknown() });

/** A read can fail before the interface language is known, so the app shows the message once it has started. */
export const useStorageStatusStore = create(() => ({ hasReadFailure: false }));

const hydrators = new Map();
let storage = null;
let storedItems = new Map();

/**
 * Reads every persisted store from `deviceStorage`. A store whose module loads later takes its state from this read.
 *
 * @param {{getItem: Function, setItem: Function, removeItem: Function, getAllKeys: Function}} deviceStorage
 */
export async function loadPersistedStores(deviceStorage) {
    storage = deviceStorage;
    const allKeys = await storage.getAllKeys().catch(() => {
        reportReadFailure();
        return [];
    });
    const readItem = async (key) => [key, await storage.getItem(key).catch(reportReadFailure)];
    const items = await Promise.all(allKeys.filter((key) => key.startsWith(KEY_PREFIX)).map(readItem));
    storedItems = new Map(items.filter(([, text]) => typeof text === 'string'));
    hydrators.forEach((hydrate) => hydrate());
}

/**
 * Creates a zustand store with fixed fields. A field that is missing or invalid on the device gets its default.
 *
 * @param {object} options
 * @param {string} options.name
 * @param {number} options.version
 * @param {Record<string, import('zod').ZodType>} options.schemas One schema per field.
 * @param {object} options.defaults
 * @param {(value: unknown, version: number, key: string) => unknown} [options.migrate] Upgrades an older value.
 * @returns {PersistedStore}
 */
export function createPersistedStore({ schemas, ...options }) {
    return createStore({ ...options, getSchema: (key) => schemas[key] });
}

/**
 * Creates a zustand store whose state is `{[id]: entry}`.
 *
 * @param {object} options
 * @param {string} options.name
 * @param {number} options.version
 * @param {import('zod').ZodType} options.schema The schema of one entry.
 * @param {(value: unknown, version: number, key: string) => unknown} [options.migrate] Upgrades an older entry.
 * @returns {PersistedStore}
 */
export function createPersistedCollection({ schema, ...options }) {
    return createStore({ ...options, defaults: {}, getSchema: () => schema });
}

function createStore({ name, version, defaults, getSchema, migrate = (value) => value }) {
    const prefix = `${KEY_PREFIX}${name}/`;
    const useStore = create(() => defaults);

    function parseEntry(key, text) {
        const envelope = envelopeSchema.parse(JSON.parse(text));
        const value = envelope.version < version ? migrate(envelope.value, envelope.version, key) : envelope.value;
        return getSchema(key).parse(value);
    }

    function hydrate() {
        const state = { ...defaults };
        storedItems.forEach((text, storageKey) => {
            const key = storageKey.slice(prefix.length);
            if (!storageKey.startsWith(prefix) || !getSchema(key)) {
                return;
            }
            try {
                state[key] = parseEntry(key, text);
            } catch {
                reportReadFailure();
                quarantineItem(storageKey, text);
            }
        });
        useStore.setState(state, true);
    }

    function save(entries) {
        useStore.setState(entries);
        const writeEntry = ([key, value]) => storage.setItem(prefix + key, JSON.stringify({ version, value }));
        return confirmWrite(Promise.all(Object.entries(entries).map(writeEntry)));
    }

    function remove(key) {
        const state = { ...useStore.getState() };
        delete state[key];
        useStore.setState({ ...defaults, ...state }, true);
        return confirmWrite(storage.removeItem(prefix + key));
    }

    hydrators.set(name, hydrate);
    hydrate();
    return Object.assign(useStore, { save, remove });
}

/** Moves an invalid item out of its store, so that it is reported once and its text is not destroyed. */
function quarantineItem(storageKey, text) {
    return confirmWrite(storage.setItem(`invalid/${storageKey}`, text).then(() => storage.removeItem(storageKey)));
}

/**
 * Resolves to whether a write to the device succeeded, and tells the player when it did not.
 *
 * @param {Promise<unknown>} write
 */
export async function confirmWrite(write) {
    try {
        await write;
        return true;
    } catch {
        showToast(i18n.t('common.storage.writeFailed'));
        return false;
    }
}

function reportReadFailure() {
    useStorageStatusStore.setState({ hasReadFailure: true });
}
