import { createPassphraseFormSchema } from './passphrase';

const schema = createPassphraseFormSchema({
  tooShort: 'tooShort',
  invisibleCharacter: 'invisibleCharacter',
  mismatch: 'mismatch',
  hintTooLong: 'hintTooLong',
  hintContainsPassphrase: 'hintContainsPassphrase',
});

function listProblems({ passphrase = 'أبانا الذي', confirmation = passphrase, hint = '' }) {
  return (
    schema.safeParse({ passphrase, confirmation, hint }).error?.issues.map(({ message }) => message) ?? []
  );
}

it.each([
  [{ passphrase: '' }, 'tooShort'],
  [{ passphrase: '1234567' }, 'tooShort'],
  [{ passphrase: ' '.repeat(8) }, 'invisibleCharacter'],
  [{ passphrase: 'أبانا الذي ' }, 'invisibleCharacter'],
  [{ passphrase: '\u200Fأبانا الذي' }, 'invisibleCharacter'],
  [{ confirmation: 'أبانا الذي ' }, 'mismatch'],
  [{ hint: 'ه'.repeat(101) }, 'hintTooLong'],
  [{ hint: 'هي أبانا الذي' }, 'hintContainsPassphrase'],
])('rejects %j as %s', (form, problem) => {
  expect(listProblems(form)).toEqual([problem]);
});

it('accepts a confirmation with a decomposed hamza', () => {
  expect(listProblems({ confirmation: 'أبانا الذي'.normalize('NFD') })).toEqual([]);
});
