import { z } from 'zod';
import { createStorage } from 'dev/services/storage';
import {
    createPersistedCollection,
    createPersistedStore,
    loadPersistedStores,
    useStorageStatusStore
} from '../persistence';
import { useToastStore } from '../toast';

const noteSchema = z.object({ text: z.string() });
const createNotes = (options) =>
    createPersistedCollection({ name: 'notes', version: 1, schema: noteSchema, ...options });

let storage;
let notes;

beforeEach(async () => {
    storage = createStorage();
    await loadPersistedStores(storage);
    useStorageStatusStore.setState({ hasReadFailure: false });
    useToastStore.setState({ toast: null });
    notes = createNotes();
    await notes.save({ a: { text: 'first' }, b: { text: 'second' } });
});

test('restores saved entries', async () => {
    await loadPersistedStores(storage);

    expect(notes.getState()).toEqual({ a: { text: 'first' }, b: { text: 'second' } });
});

test('does not restore a removed entry', async () => {
    await notes.remove('a');
    await loadPersistedStores(storage);

    expect(notes.getState()).toEqual({ b: { text: 'second' } });
});

test('fills a store whose module loads after the read', async () => {
    await loadPersistedStores(storage);

    expect(createNotes().getState().a).toEqual({ text: 'first' });
});

test.each([
    ['truncated JSON', '{"version":1,"val'],
    ['a value of the wrong shape', '{"version":1,"value":{"text":5}}'],
    ['no envelope', 'null']
])('keeps the other entries and reports an entry with %s', async (_description, storedText) => {
    await storage.setItem('store/notes/a', storedText);

    await loadPersistedStores(storage);

    expect(notes.getState()).toEqual({ b: { text: 'second' } });
    expect(useStorageStatusStore.getState().hasReadFailure).toBe(true);
});

test('keeps the text of an invalid entry under another key', async () => {
    await storage.setItem('store/notes/a', 'damaged');

    await loadPersistedStores(storage);

    expect(await storage.getItem('invalid/store/notes/a')).toBe('damaged');
});

test('deletes nothing when storage cannot be read', async () => {
    storage.setFaults({ read: true });
    await loadPersistedStores(storage);
    storage.setFaults({ read: false });

    await loadPersistedStores(storage);

    expect(Object.keys(notes.getState())).toEqual(['a', 'b']);
});

test('tells the player when storage is full', async () => {
    storage.setFaults({ write: true });

    const isSaved = await notes.save({ c: { text: 'third' } });

    expect(isSaved).toBe(false);
    expect(useToastStore.getState().toast.message).toMatch(/Free up some space/);
});

test('migrates an entry of an older version', async () => {
    await loadPersistedStores(storage);

    const migratedNotes = createNotes({ version: 2, migrate: ({ text }) => ({ text: text.toUpperCase() }) });

    expect(migratedNotes.getState().a).toEqual({ text: 'FIRST' });
});

test('gives an invalid field its default and keeps the others', async () => {
    const schemas = { size: z.number(), color: z.string() };
    const store = createPersistedStore({ name: 'view', version: 1, schemas, defaults: { size: 1, color: 'red' } });
    await store.save({ size: 'large', color: 'blue' });

    await loadPersistedStores(storage);

    expect(store.getState()).toEqual({ size: 1, color: 'blue' });
});
