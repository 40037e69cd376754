import { i18n } from '../../i18n';
import { A4, LETTER } from '../labels/labelStock';

export const REPORT_SECTIONS = ['photos', 'parts', 'hours', 'qrCodes', 'notes'] as const;
export const PAPER_NAMES = ['a4', 'letter'] as const;
export const PAPER_SIZES = { a4: A4, letter: LETTER };

export type ReportSection = (typeof REPORT_SECTIONS)[number];
export type PaperName = (typeof PAPER_NAMES)[number];

export type ReportOptions = Record<ReportSection, boolean> & { paper: PaperName };

/** A whole project, or one of its tasks. */
export interface ReportScope {
  projectId: string;
  taskId?: string;
}

export interface ReportCounts {
  stepCount: number;
  photoCount: number;
}

export const REPORT_LIMITS = {
  stepCount: 500,
  photoCount: 400,
  /** The HTML without its photos. */
  markupBytes: 6_000_000,
  /** Android's web view encodes the document as base64, and loads none that then exceeds 20 MiB. */
  htmlBytes: 15_000_000,
};

const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultReportOptions(regionCode: string | null): ReportOptions {
  const paper = LETTER_REGIONS.has(regionCode ?? '') ? 'letter' : 'a4';
  return { photos: true, parts: true, hours: true, qrCodes: true, notes: true, paper };
}

/** Returns the translated reason why such a report is refused, or `null` if it is within the limits. */
export function describeExceededLimit(counts: ReportCounts, options: ReportOptions): string | null {
  const describeLimit = (name: keyof ReportCounts) =>
    i18n.t(`report.limits.${name}`, { actual: counts[name], limit: REPORT_LIMITS[name] });
  if (counts.stepCount > REPORT_LIMITS.stepCount) return describeLimit('stepCount');
  if (options.photos && counts.photoCount > REPORT_LIMITS.photoCount) return describeLimit('photoCount');
  return null;
}
