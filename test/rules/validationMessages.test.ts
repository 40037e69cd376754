import { z } from 'zod';
import { registerSchema } from '../../protocol/auth';
import { formatFieldError, translateIssue } from '../../src/i18n/validationMessages';

const nameSchema = z.string().trim().min(1).max(80);
const copiesSchema = z.int().min(1).max(20);

test.each([
  ['Name is required', 'Name', nameSchema, '   '],
  ['Name is required', 'Name', nameSchema, undefined],
  ['Name can be at most 80 characters', 'Name', nameSchema, 'x'.repeat(81)],
  ['Note can be at most 10,000 characters', 'Note', z.string().max(10_000), 'x'.repeat(10_001)],
  ['Password needs at least 8 characters', 'Password', registerSchema.shape.password, 'short'],
  ['E-mail must look like name@example.com', 'E-mail', registerSchema.shape.email, 'name@'],
  ['Copies must be at least 1', 'Copies', copiesSchema, 0],
  ['Copies can be at most 20', 'Copies', copiesSchema, 21],
  ['Copies must be a whole number', 'Copies', copiesSchema, 1.5],
  ['Copies must be a number', 'Copies', copiesSchema, NaN],
  ['Torque must be more than 0', 'Torque', z.number().positive(), 0],
  ['Due date is not valid', 'Due date', z.iso.date(), '2027-02-30'],
])('reports "%s"', (expected, label, schema, input) => {
  const { error } = schema.safeParse(input, { error: translateIssue });
  expect(formatFieldError(error!.issues[0]!.message, label)).toBe(expected);
});

test('translates a message that is a translation key', () => {
  expect(formatFieldError('validation.required', 'Code')).toBe('Code is required');
});

test('leaves translated text unchanged', () => {
  expect(formatFieldError('Too many tries: wait a minute.', 'Code')).toBe('Too many tries: wait a minute.');
});
