import { createReminder } from '../../../dev/testing/reminderFixtures';
import { reminderSettingsSchema } from './reminder';
import { convertToFormValues, createFormValues, reminderFormSchema } from './reminderForm';

function parseForm(overrides) {
  return reminderFormSchema.safeParse({ ...createFormValues(), ...overrides });
}

it.each(['يو ٣:١٦', 'يو 3 16', ' يوحنا ٣ : ١٦ '])('reads the reference "%s"', (reference) => {
  expect(parseForm({ kind: 'verse', reference }).data.verseRef).toBe('43.3.16');
});

it.each([
  [{ kind: 'verse', reference: '' }, 'reference', 'اكتب السفر والأصحاح والآية، مثل «يو ٣ ١٦»'],
  [{ kind: 'verse', reference: 'يو 22' }, 'reference', 'في يوحنا ٢١ أصحاحًا فقط'],
  [{ repeat: 'weekly' }, 'weekdays', 'اختر يومًا واحدًا على الأقل'],
  [{ title: 'م'.repeat(61) }, 'title', 'الاسم أطول من ٦٠ حرفًا'],
])('refuses %j at the field %s', (overrides, field, message) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path: [field], message }]);
});

it('ignores the fields of another kind', () => {
  expect(parseForm({ kind: 'hour', title: 'م'.repeat(61), reference: '؟' }).success).toBe(true);
});

it('trims the name', () => {
  expect(parseForm({ title: ' صلاة الأسرة ' }).data.title).toBe('صلاة الأسرة');
});

it.each([
  { title: 'صلاة الأسرة', sound: 'silent' },
  { kind: 'hour', hourId: 'midnight', repeat: 'weekly', weekdays: [3, 5] },
  { kind: 'verse', verseRef: '2.4.19-6.13' },
  { kind: 'verse', verseRef: '65.1.3' },
])('saves %j unchanged after opening it', (overrides) => {
  const settings = reminderSettingsSchema.parse(createReminder(overrides));

  expect(reminderFormSchema.parse(convertToFormValues(settings))).toEqual(settings);
});
