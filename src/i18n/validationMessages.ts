import type { ParseKeys } from 'i18next';
import type { z } from 'zod';
import { i18n } from '.';

// A schema does not know its fields' labels, so messages keep this placeholder until a field renders them.
const FIELD_PLACEHOLDER = '{{field}}';

/** A zod error map. Pass its result to `formatFieldError`. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return translateTemplate('validation.required');
  }
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return translateTemplate('validation.minLength', { count: limit });
      return translateTemplate(issue.inclusive ? 'validation.minimum' : 'validation.greaterThan', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return translateTemplate('validation.maxLength', { count: limit });
      return translateTemplate(issue.inclusive ? 'validation.maximum' : 'validation.lessThan', { limit });
    }
    case 'invalid_format':
      return translateTemplate(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      if (issue.expected === 'int') return translateTemplate('validation.integer');
      return translateTemplate(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
    default:
      return translateTemplate('validation.invalid');
  }
}

/** `message` is a result of `translateIssue`, a translation key set by a schema, or translated text. */
export function formatFieldError(message: string, label: string): string {
  const template = i18n.exists(message) ? translateTemplate(message as ParseKeys) : message;
  return template.replace(FIELD_PLACEHOLDER, () => label);
}

function translateTemplate(key: ParseKeys, values?: { count: number } | { limit: number }): string {
  return i18n.t(key, { ...values, field: FIELD_PLACEHOLDER });
}
