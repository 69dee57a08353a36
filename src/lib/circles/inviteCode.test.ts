import { buildInviteLink, inviteCodeSchema } from './inviteCode';

it.each([
  'KOI234',
  ' koi234\n',
  'KOI-234',
  'k o i 2 3 4',
  'KOI٢٣٤',
  'KOI۲۳۴',
  '\u200FKOI234\u200E',
  'ＫＯＩ２３４',
  'K01234',
  'رمز الدعوة: «KOI234».',
  'اجتماع ٢٠٢٧، الرمز KOI234',
  'mangaleya://circles/join?code=koi234',
  `انضم إلى Family بالرمز KOI234\n${buildInviteLink('KOI234')}`,
])('reads %j as KOI234', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('KOI234');
});

it.each([
  ['no text', ''],
  ['five characters', 'KOI23'],
  ['seven characters', 'KOI2345'],
  ['Arabic letters', 'مجموعة'],
  ['two different codes', 'KOI234 ABC567'],
  ['an oversized paste', `KOI234${' '.repeat(1000)}`],
])('refuses %s', (_, text) => {
  expect(inviteCodeSchema.safeParse(text).error?.issues[0].message).toBe('invalidInviteCode');
});
