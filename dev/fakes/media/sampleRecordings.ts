import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../content/paths';
import { stageRecordings } from '../../../scripts/publishing/recordingStaging';
import { writeNestedFile } from '../../../scripts/publishing/uploadDirectory';

const BELLS_PATH = path.join(ROOT_DIRECTORY, 'assets', 'sounds', 'church_bells.wav');
const SAMPLE_DURATION_SEC = 35;

/** Byte offsets in a PCM WAV file. */
const WAV_OFFSETS = { riffSize: 4, riffData: 8, bytesPerSecond: 28, sampleDataSize: 40, sampleData: 44 };

const SAMPLE_PATHS = [
  ...[1, 2].map((chapter) => `bible/MAT/${chapter}.wav`),
  ...[1, 2, 3, 4, 5].map((chapter) => `bible/JHN/${chapter}.wav`),
  ...[1, 2, 3, 4].map((chapter) => `bible/JON/${chapter}.wav`),
  ...['أولى', 'ثانية', 'ثالثة'].map(
    (ordinal, index) => `music/أجراس مولَّدة للتجربة/${index + 1} عيّنة ${ordinal}.wav`,
  ),
];

/** Repeats the app's synthesized bells. */
function createSampleWav(): Buffer {
  const bells = readFileSync(BELLS_PATH);
  const sampleDataSize = SAMPLE_DURATION_SEC * bells.readUInt32LE(WAV_OFFSETS.bytesPerSecond);
  const sampleData = Buffer.alloc(sampleDataSize, bells.subarray(WAV_OFFSETS.sampleData));
  const wav = Buffer.concat([bells.subarray(0, WAV_OFFSETS.sampleData), sampleData]);
  wav.writeUInt32LE(wav.length - WAV_OFFSETS.riffData, WAV_OFFSETS.riffSize);
  wav.writeUInt32LE(sampleDataSize, WAV_OFFSETS.sampleDataSize);
  return wav;
}

/** Stages sample recordings as an operator stages real ones. Returns the directory to serve. */
export async function stageSampleRecordings(workDirectory: string): Promise<string> {
  const recordingsDirectory = path.join(workDirectory, 'recordings');
  const uploadDirectory = path.join(workDirectory, 'upload');
  const wav = createSampleWav();
  for (const samplePath of SAMPLE_PATHS) writeNestedFile(recordingsDirectory, samplePath, wav);
  writeNestedFile(recordingsDirectory, 'bible/narrator.txt', 'عيّنة للتجربة: أجراس مولَّدة');

  await stageRecordings({
    recordingsDirectory,
    uploadDirectory,
    readDurationSec: async () => SAMPLE_DURATION_SEC,
  });
  return uploadDirectory;
}
