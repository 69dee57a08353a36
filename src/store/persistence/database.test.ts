import { z } from 'zod';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createCollectionStore, createValueStore } from '.';
import { flushWrites, loadStores, replaceStoreEntries, storageStatusStore } from './database';

const notes = createCollectionStore({ name: 'notes', version: 1, schema: z.string(), isBackedUp: true });
const size = createValueStore({ name: 'size', version: 1, schema: z.int(), isBackedUp: false }, 20);
let storage;

async function restartApp() {
  await loadStores(storage, [notes, size]);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage = createFakeKeyValueStorage();
  await restartApp();
});

it('loads a saved entry after a restart', async () => {
  notes.setEntry('a', 'نص');

  await restartApp();

  expect(notes.state.getState()).toEqual({ a: 'نص' });
});

it('does not load a removed entry', async () => {
  notes.setEntry('a', 'نص');
  await flushWrites();
  notes.removeEntry('a');

  await restartApp();

  expect(notes.state.getState()).toEqual({});
});

it('rejects a value that does not match the schema', () => {
  expect(() => size.setValue(1.5)).toThrow();
});

it.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a schema mismatch', '{"version":1,"data":5}'],
  ['a newer version', '{"version":2,"data":"نص"}'],
])('keeps a row with %s after a new write to its key', async (_, unreadableText) => {
  await storage.setItem('g1/notes/a', unreadableText);
  await restartApp();

  notes.setEntry('a', 'جديد');
  await flushWrites();

  expect([...storage.rows.values()]).toContain(unreadableText);
});

it('starts, and keeps an unreadable row, when the disk is too full to move it', async () => {
  await storage.setItem('g1/notes/a', '{');
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  await restartApp();

  notes.setEntry('a', 'جديد');
  await flushWrites();

  expect(storage.rows.get('g1/notes/a')).toBe('{');
});

it('reports unreadable rows', async () => {
  await storage.setItem('g1/notes/a', '{');

  await restartApp();

  expect(storageStatusStore.getState().unreadableCount).toBe(1);
});

it('reports a failed write', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  notes.setEntry('a', 'نص');
  await flushWrites();

  expect(storageStatusStore.getState().hasFailedWrite).toBe(true);
});

it('saves a failed write on retry', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  notes.setEntry('a', 'نص');

  await flushWrites();
  await restartApp();

  expect(notes.getEntry('a')).toBe('نص');
});

describe('replaceStoreEntries', () => {
  const replacements = new Map([[notes, { b: 'جديد' }]]);

  beforeEach(async () => {
    notes.setEntry('a', 'قديم');
    size.setValue(30);
    await flushWrites();
  });

  it('replaces the given stores and keeps the others', async () => {
    await replaceStoreEntries(replacements);
    await restartApp();

    expect([notes.state.getState(), size.getValue()]).toEqual([{ b: 'جديد' }, 30]);
  });

  it.each(['multiSet', 'multiGet', 'setItem'])('keeps the old entries when %s fails', async (method) => {
    jest.spyOn(storage, method).mockRejectedValueOnce(new Error('disk full'));

    await expect(replaceStoreEntries(replacements)).rejects.toThrow('disk full');
    await restartApp();

    expect(notes.state.getState()).toEqual({ a: 'قديم' });
  });

  it('rejects when a written row does not read back', async () => {
    jest.spyOn(storage, 'multiSet').mockResolvedValueOnce();

    await expect(replaceStoreEntries(replacements)).rejects.toThrow('row "notes/b" differs');
  });

  it('keeps the new entries when removing the old generation fails', async () => {
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

    await replaceStoreEntries(replacements);
    await restartApp();

    expect(notes.state.getState()).toEqual({ b: 'جديد' });
  });
});
