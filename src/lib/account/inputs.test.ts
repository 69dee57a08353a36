import { displayNameSchema, emailSchema, signInCodeSchema } from './inputs';

describe('emailSchema', () => {
  it.each([' Mina7@Example.org ', 'mina٧@example.org', '\u200Fmina7@example.org', 'mina7 @ example. org'])(
    'normalizes %j',
    (text) => {
      expect(emailSchema.parse(text)).toBe('mina7@example.org');
    },
  );

  it.each(['', 'mina', 'mina@example', 'a@example.org, b@example.org', 'a@example.org\nb@example.org'])(
    'refuses %j',
    (text) => {
      expect(emailSchema.safeParse(text).error?.issues[0].message).toBe('invalidEmail');
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['012345', '٠١٢٣٤٥', '۰۱۲ ۳۴۵', '012-345', '\u200F012345.\n'])('normalizes %j', (text) => {
    expect(signInCodeSchema.parse(text)).toBe('012345');
  });

  it.each(['', '12345', '1234567', '12345a'])('refuses %j', (text) => {
    expect(signInCodeSchema.safeParse(text).error?.issues[0].message).toBe('invalidSignInCode');
  });
});

describe('displayNameSchema', () => {
  it.each(['  مينا   جرجس ', 'مينا\nجرجس', '\u202Eمينا \u200F جرجس'])('normalizes %j', (text) => {
    expect(displayNameSchema.parse(text)).toBe('مينا جرجس');
  });

  it.each([
    [' \u200B ', 'required'],
    ['م'.repeat(41), 'tooLong'],
    ['مَجـهول.', 'reservedName'],
  ])('refuses %j as %s', (text, expectedMessage) => {
    expect(displayNameSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
  });
});
