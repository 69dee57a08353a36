import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import {
  getTopicFileName,
  TOPIC_INDEX_FILE_NAME,
  type TopicFile,
  type TopicGroup,
} from '@/lib/topics/topicPack';
import { readPassageText } from '@/repository/verses';
import type { PackReader } from '@/services/packReader';
import topicTable from '../../data/topics/topics.json';
import type { PackImporter } from '../../packImporter';

export const importer: PackImporter = {
  sourceIds: [],
  packDependencies: ['bible'],
  async buildPack({ packReader }) {
    const groups: TopicGroup[] = topicTable.groups.map(({ title, topics }) => ({
      title,
      topics: topics.map(({ passageIds, ...topic }) => ({
        ...topic,
        passageCount: passageIds.split(' ').length,
      })),
    }));

    const files: Record<string, unknown> = { [TOPIC_INDEX_FILE_NAME]: groups };
    const topics = topicTable.groups.flatMap((group) => group.topics);
    for (const { id, name, passageIds } of topics) {
      files[getTopicFileName(id)] = await buildTopicFile(packReader, name, passageIds.split(' '));
    }
    return { recordCount: topics.length, files };
  },
};

async function buildTopicFile(
  packReader: PackReader,
  name: string,
  passageIds: string[],
): Promise<TopicFile> {
  const passages = passageIds.map(async (passageId) => ({
    passageId,
    text: await readPassageText(packReader, parsePassageIdOrThrow(passageId)),
  }));
  return { name, passages: await Promise.all(passages) };
}
