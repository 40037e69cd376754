import { i18n } from '../../i18n';
import { markup, type Markup, type RenderContext } from './markup';
import { renderNote, renderStatus } from './renderBlocks';
import { renderSteps } from './renderSteps';
import { renderSummary } from './renderSummary';
import type { ReportData, ReportTask } from './reportQueries';
import { renderStyles } from './reportStyles';

/** A task with neither steps nor notes appears only in the summary's table. */
function renderProjectTask(task: ReportTask, context: RenderContext): Markup | null {
  const notes = context.options.notes && renderNote(task.notes);
  if (task.steps.length === 0 && !notes) return null;
  const heading = markup`
    <div class="task-heading">${renderStatus(task.status)}<h2>${task.title}</h2>${notes}</div>`;
  return renderSteps(heading, task.steps, context);
}

/** The summary already has this task's title, status and notes. */
function renderSingleTask({ steps }: ReportTask, context: RenderContext): Markup | null {
  if (steps.length === 0) return null;
  return renderSteps(markup`<h2>${i18n.t('report.document.steps')}</h2>`, steps, context);
}

/** Returns a document that loads nothing. The PDF renderer adds the page size and margins. */
export function renderReport(report: ReportData, context: RenderContext): string {
  const renderTask = report.task ? renderSingleTask : renderProjectTask;
  return markup`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="color-scheme" content="only light">
        <title>${report.title}</title>
        ${renderStyles(context.options.paper)}
      </head>
      <body>${renderSummary(report, context)}${report.tasks.map((task) => renderTask(task, context))}</body>
    </html>`.html;
}
