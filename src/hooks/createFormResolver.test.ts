import { z } from 'zod';
import { createFormResolver } from './createFormResolver';

const resolveForm = createFormResolver(z.object({ name: z.string().trim().min(1, 'empty').min(2, 'short') }));

it('returns the parsed values of a valid form', () => {
  expect(resolveForm({ name: ' مينا ' })).toEqual({ values: { name: 'مينا' }, errors: {} });
});

it('reports the first error of a field', () => {
  expect(resolveForm({ name: ' ' }).errors.name.message).toBe('empty');
});
