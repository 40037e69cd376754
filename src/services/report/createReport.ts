import { i18n } from '../../i18n';
import type { DateFormatters } from '../../i18n/dateFormatters';
import type { PdfRenderer } from '../../types/device';
import { getCalendarDay } from '../../utils/calendarDay';
import { encodePhotos, type PhotoEncodingContext } from './encodePhotos';
import { describePhoto } from './renderPhotos';
import { renderReport } from './renderReport';
import {
  describeExceededLimit,
  PAPER_SIZES,
  REPORT_LIMITS,
  type ReportOptions,
  type ReportScope,
} from './reportOptions';
import { getReportCounts, loadReportData, type ReportData } from './reportQueries';
import { PAGE_MARGIN_MM } from './reportStyles';

interface ReportContext extends PhotoEncodingContext {
  pdfRenderer: PdfRenderer;
  formatters: DateFormatters;
}

export interface CreatedReport {
  status: 'created';
  uri: string;
  fileName: string;
  /** The task, step and position of each photo that has only a placeholder. */
  missingPhotoNames: string[];
}

/** `reason` is translated. */
export type ReportResult = CreatedReport | { status: 'refused'; reason: string } | { status: 'cancelled' };

function listNamedPhotos({ tasks }: ReportData) {
  return tasks.flatMap(({ title, steps }) =>
    steps.flatMap((step) =>
      step.photos.map((photo, index) => ({ ...photo, name: `${title} · ${describePhoto(step, index)}` })),
    ),
  );
}

export async function createReport(
  context: ReportContext,
  scope: ReportScope,
  options: ReportOptions,
): Promise<ReportResult> {
  const { account, formatters, signal } = context;
  const reason = describeExceededLimit(await getReportCounts(account, scope), options);
  if (reason) return { status: 'refused', reason };

  const report = await loadReportData(account, scope);
  const renderHtml = (photoUris: Map<string, string>) =>
    renderReport(report, { options, formatters, photoUris });
  const photos = options.photos ? listNamedPhotos(report) : [];
  const emptyPhotoUris = new Map(photos.map((photo) => [photo.id, 'data:,']));
  const markupBytes = new TextEncoder().encode(renderHtml(emptyPhotoUris)).length;
  if (markupBytes > REPORT_LIMITS.markupBytes)
    return { status: 'refused', reason: i18n.t('report.limits.text') };

  const photoUris = await encodePhotos(context, photos, REPORT_LIMITS.htmlBytes - markupBytes);
  if (signal.aborted) return { status: 'cancelled' };
  context.onProgress({ completedCount: photos.length, totalCount: photos.length });

  const fileName = `${i18n.t('report.fileName', { day: getCalendarDay(report.createdAt), title: report.title })}.pdf`;
  const { width, height } = PAPER_SIZES[options.paper];
  const uri = await context.pdfRenderer.renderPdf({
    html: renderHtml(photoUris),
    fileName,
    pageWidthMm: width,
    pageHeightMm: height,
    marginMm: PAGE_MARGIN_MM,
  });
  if (signal.aborted) return { status: 'cancelled' };

  const missingPhotoNames = photos.filter((photo) => !photoUris.has(photo.id)).map((photo) => photo.name);
  return { status: 'created', uri, fileName, missingPhotoNames };
}
