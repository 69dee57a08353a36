import { fileStorage } from './fileStorage';

async function appendText(path, text) {
  const appender = await fileStorage.openAppender(path);
  await appender.appendBytes(new TextEncoder().encode(text));
  await appender.close();
}

it('appends to a file that an earlier run wrote', async () => {
  await appendText('appended/file', 'سلام ');
  await appendText('appended/file', 'لكم');

  expect(await fileStorage.readText('appended/file')).toBe('سلام لكم');
});

it('lists a moved file under its new relative path', async () => {
  await appendText('moved/file.partial', 'text');

  await fileStorage.moveFile('moved/file.partial', 'moved/file');

  expect(await fileStorage.listPaths('moved')).toEqual(['moved/file']);
});

it('removes a file, and accepts a second removal', async () => {
  await appendText('removed/file', 'text');

  await fileStorage.removeFile('removed/file');
  await fileStorage.removeFile('removed/file');

  expect(await fileStorage.getSizeBytes('removed/file')).toBe(0);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStorage.listPaths('missing')).toEqual([]);
});

it('resolves paths against the document directory', async () => {
  expect(await fileStorage.getUri('audio/43.3.mp3')).toBe('file:///mock/document/audio/43.3.mp3');
});
