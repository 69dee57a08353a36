export type TopicSummary = {
  id: string;
  name: string;
  /** Other words that find the topic, separated by spaces. */
  keywords: string;
  passageCount: number;
};

export type TopicGroup = { title: string; topics: TopicSummary[] };

/** A topic carries its texts, because they come from a dozen books. */
export type TopicFile = { name: string; passages: { passageId: string; text: string }[] };

export const TOPIC_INDEX_FILE_NAME = 'index';

export function getTopicFileName(topicId: string): string {
  return `topic_${topicId.replaceAll('-', '_')}`;
}
