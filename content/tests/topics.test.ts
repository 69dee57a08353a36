import { parsePassageId } from '@/lib/bible/passage';
import { readTopic, readTopicGroups } from '@/repository/topics';
import { readPassageText } from '@/repository/verses';
import { packReader } from './builtPacks';

let topics;

beforeAll(async () => {
  const summaries = (await readTopicGroups(packReader)).flatMap((group) => group.topics);
  topics = await Promise.all(summaries.map(({ id }) => readTopic(packReader, id)));
});

it('has at least 60 topics with distinct Arabic names', () => {
  const arabicNames = topics.map(({ name }) => name).filter((name) => /^[\u0600-\u06FF ]+$/.test(name));

  expect(new Set(arabicNames).size).toBe(topics.length);
  expect(topics.length).toBeGreaterThanOrEqual(60);
});

it.each(['الفرح', 'الإيمان', 'الصبر', 'التعزية', 'الخوف', 'المرض والشفاء', 'التوبة', 'الصوم'])(
  'has the topic «%s»',
  (name) => {
    expect(topics.map((topic) => topic.name)).toContain(name);
  },
);

it('gives each topic at least 12 distinct passages', () => {
  const shortTopics = topics.filter(
    ({ passages }) => new Set(passages.map(({ passageId }) => passageId)).size < 12,
  );

  expect(shortTopics.map(({ name }) => name)).toEqual([]);
});

it("carries the Bible's own text for every passage", async () => {
  for (const { passageId, text } of topics.flatMap((topic) => topic.passages)) {
    expect(text).toBe(await readPassageText(packReader, parsePassageId(passageId)));
  }
});
