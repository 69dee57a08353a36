import { randomUUID } from 'node:crypto';
import { saveNote } from '@/lib/bible/annotations';
import { listVerseLocations } from '@/lib/bible/passage';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { annotationsStore, updateChapterAnnotations } from './annotations';
import { loadStores } from './persistence/database';

it('loads 600 notes of 2,000 characters after a restart', async () => {
  const storage = createFakeKeyValueStorage();
  const body = 'م'.repeat(2000);
  const context = { createId: randomUUID, timestamp: '2027-01-07T08:00:00.000Z' };
  await loadStores(storage, [annotationsStore]);
  for (const verse of listVerseLocations({ book: 19, chapter: 110, endChapter: 150 }).slice(0, 600)) {
    updateChapterAnnotations(verse, (chapter) => saveNote(chapter, verse, body, context));
  }

  await loadStores(storage, [annotationsStore]);

  const notes = Object.values(annotationsStore.state.getState()).flatMap((chapter) => chapter.notes);
  expect(notes.filter((note) => note.body === body)).toHaveLength(600);
});
