import { filterTopicGroups } from './topicFilter';

const groups = [
  { title: 'الفضائل', topics: [{ id: 'faith', name: 'الإيمان', keywords: 'ثقة', passageCount: 12 }] },
  {
    title: 'التعزية',
    topics: [{ id: 'bereavement', name: 'انتقال الأحباء', keywords: 'موت وفاة', passageCount: 12 }],
  },
];

it.each([
  ['ايمان', ['faith']],
  [' الإِيمَان ', ['faith']],
  ['وفاه', ['bereavement']],
  ['الموت', ['bereavement']],
  ['ا', ['faith', 'bereavement']],
  ['صوم', []],
])('filters by «%s»', (query, expectedIds) => {
  const topics = filterTopicGroups(groups, query).flatMap((group) => group.topics);

  expect(topics.map(({ id }) => id)).toEqual(expectedIds);
});

it('omits a group with no match', () => {
  expect(filterTopicGroups(groups, 'ثقة').map(({ title }) => title)).toEqual(['الفضائل']);
});
