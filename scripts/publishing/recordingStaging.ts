import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  AUDIO_CATALOG_KEY,
  AUDIO_DIRECTORY,
  type AudioCatalog,
  MUSIC_CATALOG_KEY,
  MUSIC_DIRECTORY,
  type MusicCatalog,
} from '@/lib/audio/catalogs';
import { getChapterKey } from '@/lib/bible/annotations';
import { findBookByUsfmCode, getChapterCount } from '@/lib/bible/books';
import type { FileDigest } from '@/lib/media/fileDigest';
import { convertToAsciiDigits } from '@/lib/text/digits';
import { computeDigest, writeNestedFile } from './uploadDirectory';

export type RecordingOptions = {
  recordingsDirectory: string;
  uploadDirectory: string;
  readDurationSec(filePath: string): Promise<number>;
};

type StagedRecording = FileDigest & { key: string; durationSec: number };

/** The formats that both Android and iOS play. */
const AUDIO_EXTENSIONS = ['.mp3', '.m4a', '.wav'];
const NARRATOR_FILE_NAME = 'narrator.txt';
const KEY_HASH_LENGTH = 16;
const TRACK_NUMBER_PATTERN = /^\p{Nd}+[\s._-]+/u;

/** Writes a catalog for each of `bible/` and `music/` that exists, so that one can be staged without the other. */
export async function stageRecordings(
  options: RecordingOptions,
): Promise<{ chapterCount: number; trackCount: number }> {
  const bibleDirectory = path.join(options.recordingsDirectory, 'bible');
  const musicDirectory = path.join(options.recordingsDirectory, 'music');
  if (!existsSync(bibleDirectory) && !existsSync(musicDirectory)) {
    throw new Error(`${options.recordingsDirectory} must contain a "bible" or a "music" directory`);
  }
  return {
    chapterCount: existsSync(bibleDirectory) ? await stageChapters(bibleDirectory, options) : 0,
    trackCount: existsSync(musicDirectory) ? await stageTracks(musicDirectory, options) : 0,
  };
}

/** Returns paths relative to `directory`, with numbers in numeric order. */
function listAudioPaths(directory: string): string[] {
  const relativePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(
      (entry) => !entry.isDirectory() && !entry.name.startsWith('.') && entry.name !== NARRATOR_FILE_NAME,
    )
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));

  const unsupportedPath = relativePaths.find(
    (file) => !AUDIO_EXTENSIONS.includes(path.extname(file).toLowerCase()),
  );
  if (unsupportedPath) {
    throw new Error(`extension of "${unsupportedPath}" must be one of ${AUDIO_EXTENSIONS.join(', ')}`);
  }
  return relativePaths.sort(new Intl.Collator('ar', { numeric: true }).compare);
}

/** The key includes a hash, so that a replaced recording is never mixed with cached or partial data. */
async function stageFile(
  filePath: string,
  keyPrefix: string,
  options: RecordingOptions,
): Promise<StagedRecording> {
  const durationSec = await options.readDurationSec(filePath);
  const bytes = readFileSync(filePath);
  const digest = computeDigest(bytes);
  const key = keyPrefix + digest.sha256.slice(0, KEY_HASH_LENGTH) + path.extname(filePath).toLowerCase();
  writeNestedFile(options.uploadDirectory, key, bytes);
  return { key, ...digest, durationSec };
}

function parseChapterId(relativePath: string): string {
  const { dir, name } = path.parse(relativePath);
  const book = findBookByUsfmCode(dir.toUpperCase());
  if (!book) throw new Error(`directory of "${relativePath}" must be a USFM book code, such as JHN`);

  const chapter = Number(convertToAsciiDigits(name));
  if (!Number.isInteger(chapter) || chapter < 1 || chapter > getChapterCount(book)) {
    throw new Error(`name of "${relativePath}" must be a chapter number from 1 to ${getChapterCount(book)}`);
  }
  return getChapterKey({ book, chapter });
}

async function stageChapters(directory: string, options: RecordingOptions): Promise<number> {
  const narratorPath = path.join(directory, NARRATOR_FILE_NAME);
  const narrator = existsSync(narratorPath) ? readFileSync(narratorPath, 'utf8').trim() : undefined;

  const catalog: AudioCatalog = { chapters: {} };
  for (const relativePath of listAudioPaths(directory)) {
    const chapterId = parseChapterId(relativePath);
    if (catalog.chapters[chapterId])
      throw new Error(`"${relativePath}" is a second recording of its chapter`);
    const recording = await stageFile(
      path.join(directory, relativePath),
      `${AUDIO_DIRECTORY}/${chapterId}-`,
      options,
    );
    catalog.chapters[chapterId] = { ...recording, narrator };
  }
  writeNestedFile(options.uploadDirectory, AUDIO_CATALOG_KEY, JSON.stringify(catalog));
  return Object.keys(catalog.chapters).length;
}

async function stageTracks(directory: string, options: RecordingOptions): Promise<number> {
  const catalog: MusicCatalog = { tracks: [] };
  for (const relativePath of listAudioPaths(directory)) {
    const { key, durationSec } = await stageFile(
      path.join(directory, relativePath),
      `${MUSIC_DIRECTORY}/`,
      options,
    );

    // macOS can store file names with decomposed letters.
    const id = relativePath.normalize('NFC');
    const { dir, name } = path.parse(id);
    const album = path.basename(dir).replace(TRACK_NUMBER_PATTERN, '') || undefined;
    catalog.tracks.push({ id, title: name.replace(TRACK_NUMBER_PATTERN, ''), album, key, durationSec });
  }
  writeNestedFile(options.uploadDirectory, MUSIC_CATALOG_KEY, JSON.stringify(catalog));
  return catalog.tracks.length;
}
