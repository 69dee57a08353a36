import { searchEntities } from '@/lib/entities/entitySearch';
import { readSearchableEntities } from '@/repository/entities';
import { readPerson } from '@/repository/people';
import { packReader } from './builtPacks';

const CHRIST_ID = 'Jesus.2';
const ST_MARY_ID = 'Mary';

let index;
let people;

beforeAll(async () => {
  index = await readSearchableEntities(packReader, 'people');
  people = await Promise.all(index.entities.map(({ id }) => readPerson(packReader, id)));
});

function getPerson(personId) {
  return people.find(({ id }) => id === personId);
}

/** Maps each person who links to `personId` to the relation under which they do. */
function getIncomingLinks(personId) {
  return Object.fromEntries(
    people.flatMap(({ id, relativeIds }) =>
      Object.keys(relativeIds)
        .filter((relation) => relativeIds[relation].includes(personId))
        .map((relation) => [id, relation]),
    ),
  );
}

it('has over 3,000 people and no generic speaker', () => {
  expect(people.length).toBeGreaterThan(3000);
  expect(people.filter(({ id }) => id.startsWith('Generic'))).toEqual([]);
});

it('gives Christ a mother, and no human father or sibling', () => {
  expect(getPerson(CHRIST_ID).relativeIds).toEqual({ mother: [ST_MARY_ID] });
});

it('links nobody but St Mary to Christ', () => {
  expect(getIncomingLinks(CHRIST_ID)).toEqual({ [ST_MARY_ID]: 'child' });
});

it('gives St Mary her parents, her betrothed and one child', () => {
  expect(getPerson(ST_MARY_ID).relativeIds).toEqual({
    father: ['Joachim'],
    mother: ['Anne'],
    betrothed: ['Joseph.4'],
    child: [CHRIST_ID],
  });
});

it('links only those four to St Mary', () => {
  expect(getIncomingLinks(ST_MARY_ID)).toEqual({
    Joachim: 'child',
    Anne: 'child',
    'Joseph.4': 'betrothed',
    [CHRIST_ID]: 'mother',
  });
});

it('has a reverse link for every family link', () => {
  const links = new Set(
    people.flatMap(({ id, family }) =>
      family.flatMap(({ relatives }) => relatives.map((relative) => `${id}>${relative.id}`)),
    ),
  );

  expect(links.size).toBeGreaterThan(5000);
  expect([...links].filter((link) => !links.has(link.split('>').reverse().join('>')))).toEqual([]);
});

it('gives Judah the verses about him and not those about his kingdom', () => {
  expect(getPerson('Judah.4').verseIds).toContain('1.44.18');
  expect(getPerson('Judah.4').verseIds).not.toContain('23.1.1');
});

it("takes each namesake's own section of a shared article", () => {
  expect(JSON.stringify(getPerson('Jacob.2').article)).toContain('"40.1.1');
  expect(getPerson('Jacob.2').article).toHaveLength(1);
  expect(getPerson('Israel').article.length).toBeGreaterThan(20);
});

it.each([
  ['يعقوب', 'Israel'],
  ['اسرائيل', 'Israel'],
  ['أبرام', 'Abraham'],
  ['داوود', 'David'],
  ['مَرْيَم', 'Mary'],
  ['العذراء', 'Mary'],
  ['يعقوب بن زبدي', 'James'],
  ['السامرية', 'SamaritanWoman'],
])('finds «%s» first', (query, expectedId) => {
  expect(searchEntities(index, query)[0].id).toBe(expectedId);
});
