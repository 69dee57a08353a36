import { normalizeSearchText } from '../search/normalization';
import { containsTerm, findQueryRejection, parseSearchQuery } from '../search/query';
import type { TopicGroup, TopicSummary } from './topicPack';

/** Keeps the topics whose name or keywords contain every query word. A query that is too short keeps all. */
export function filterTopicGroups(groups: TopicGroup[], query: string): TopicGroup[] {
  const rejection = findQueryRejection(query);
  if (rejection) return rejection === 'tooShort' ? groups : [];

  const { terms } = parseSearchQuery(query);
  return groups
    .map(({ title, topics }) => ({
      title,
      topics: topics.filter((topic) => terms.every((term) => containsTerm(getSearchText(topic), term))),
    }))
    .filter(({ topics }) => topics.length > 0);
}

/** Each keyword gets the definite article, so that a query matches with or without it. */
function getSearchText({ name, keywords }: TopicSummary): string {
  return normalizeSearchText([name, ...keywords.split(' ')].join(' ال'));
}
