import { i18n } from '../../i18n';
import type { DateFormatters } from '../../i18n/dateFormatters';
import type { PdfRenderer } from '../../types/device';
import { getCalendarDay } from '../../utils/calendarDay';
import { reportProgress } from '../backup/jobProgress';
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

/** The progress once the photos are ready. The rest stands for rendering the PDF. */
export const PHOTOS_PERCENT = 90;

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
export type ReportResult = CreatedReport | { status: 'refused'; reason: string };

function listNamedPhotos({ tasks }: ReportData) {
  return tasks.flatMap(({ title, steps }) =>
    steps.flatMap((step) =>
      step.photos.map((photo, index) => ({ ...photo, name: `${title} · ${describePhoto(step, index)}` })),
    ),
  );
}

/** Rejects if `context.signal` is aborted. */
export async function createReport(
  context: ReportContext,
  scope: ReportScope,
  options: ReportOptions,
): Promise<ReportResult> {
  const { account, formatters } = context;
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

  const onProgress = (fraction: number) => context.onProgress?.((fraction * PHOTOS_PERCENT) / 100);
  const photoUris = await encodePhotos(
    { ...context, onProgress },
    photos,
    REPORT_LIMITS.htmlBytes - markupBytes,
  );
  await reportProgress(context, PHOTOS_PERCENT / 100);

  const fileName = `${i18n.t('report.fileName', { day: getCalendarDay(report.createdAt), title: report.title })}.pdf`;
  const { width, height } = PAPER_SIZES[options.paper];
  const uri = await context.pdfRenderer.renderPdf({
    html: renderHtml(photoUris),
    fileName,
    pageWidthMm: width,
    pageHeightMm: height,
    marginMm: PAGE_MARGIN_MM,
  });
  await reportProgress(context, 1);

  const missingPhotoNames = photos.filter((photo) => !photoUris.has(photo.id)).map((photo) => photo.name);
  return { status: 'created', uri, fileName, missingPhotoNames };
}
