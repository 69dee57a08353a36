import {
  getTopicFileName,
  TOPIC_INDEX_FILE_NAME,
  type TopicFile,
  type TopicGroup,
} from '@/lib/topics/topicPack';
import type { PackReader } from '@/services/packReader';

export function readTopicGroups(packReader: PackReader): Promise<TopicGroup[]> {
  return packReader.readJson('topics', TOPIC_INDEX_FILE_NAME);
}

export function readTopic(packReader: PackReader, topicId: string): Promise<TopicFile> {
  return packReader.readJson('topics', getTopicFileName(topicId));
}
