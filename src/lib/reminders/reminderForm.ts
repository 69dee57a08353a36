import { z } from 'zod';
import { bibleStrings } from '@/constants/strings/bible';
import { reminderStrings } from '@/constants/strings/reminders';
import { formatPassageId, parsePassageIdOrThrow, type Passage } from '../bible/passage';
import { analyzeReference } from '../bible/reference';
import { formatReference } from '../bible/referenceFormat';
import { HOUR_IDS } from '../liturgy/hours';
import { alertSchema, listActiveWeekdays, MAX_TITLE_LENGTH, type ReminderSettings } from './reminder';

/** The form has the fields of every kind, so that switching kinds loses nothing. */
const formValuesSchema = alertSchema.extend({
  kind: z.enum(['prayer', 'hour', 'verse']),
  title: z.string().trim(),
  hourId: z.enum(HOUR_IDS),
  reference: z.string(),
});

export type ReminderFormValues = z.infer<typeof formValuesSchema>;

const NEW_REMINDER_VALUES: ReminderFormValues = {
  kind: 'prayer',
  title: '',
  hourId: 'prime',
  reference: '',
  time: '21:00',
  repeat: 'daily',
  weekdays: [],
  sound: 'bells',
};

/** Converts the form to an enabled reminder. */
export const reminderFormSchema = formValuesSchema.transform((values, context): ReminderSettings => {
  const { errors } = reminderStrings.editor;
  const { kind, title, hourId, reference, ...alert } = values;

  function addError(field: keyof ReminderFormValues, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  if (listActiveWeekdays(alert).length === 0) addError('weekdays', errors.noWeekday);
  if (kind === 'hour') return { ...alert, enabled: true, kind, hourId };
  if (kind === 'prayer') {
    if (title.length > MAX_TITLE_LENGTH) addError('title', errors.titleTooLong);
    return { ...alert, enabled: true, kind, title };
  }

  const analysis = analyzeReference(reference);
  if (analysis.status === 'valid') {
    return { ...alert, enabled: true, kind, verseRef: formatPassageId(analysis.passage) };
  }
  const isReference = analysis.status !== 'notReference';
  addError('reference', isReference ? bibleStrings.formatReferenceProblem(analysis) : errors.noReference);
  return z.NEVER;
});

export function createFormValues(passage?: Passage): ReminderFormValues {
  return passage
    ? { ...NEW_REMINDER_VALUES, kind: 'verse', reference: formatReference(passage) }
    : NEW_REMINDER_VALUES;
}

export function convertToFormValues(settings: ReminderSettings): ReminderFormValues {
  const passage = settings.kind === 'verse' ? parsePassageIdOrThrow(settings.verseRef) : undefined;
  return formValuesSchema.parse({ ...createFormValues(passage), ...settings });
}
