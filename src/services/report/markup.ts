import { escape } from 'es-toolkit';
import type { DateFormatters } from '../../i18n/dateFormatters';
import type { ReportOptions } from './reportOptions';

/** HTML that is inserted as it is. */
export interface Markup {
  html: string;
}

export type MarkupValue = Markup | string | number | false | null | MarkupValue[];

export interface RenderContext {
  options: ReportOptions;
  formatters: DateFormatters;
  /** Data URIs by photo id. A photo without one is named as missing. */
  photoUris: ReadonlyMap<string, string>;
}

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.html : escape(String(value));
}

/** A template tag that escapes every interpolated string. `false` and `null` insert nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join('') };
}
