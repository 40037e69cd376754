import { lightPalette } from '../../theme/palettes';
import type { Markup } from './markup';
import { PAPER_SIZES, type PaperName } from './reportOptions';

export const PAGE_MARGIN_MM = 16;
export const PHOTO_GAP_MM = 4;

export function getContentWidthMm(paper: PaperName): number {
  return Math.floor(PAPER_SIZES[paper].width - 2 * PAGE_MARGIN_MM);
}

/**
 * iOS scales the body to the printable width, so a fixed width gives true sizes. It also ignores
 * `break-after: avoid`, so a heading shares an `unbreakable` block with what follows it.
 */
export function renderStyles(paper: PaperName): Markup {
  const { text, mutedText, border, page, raised, primary, accent, danger } = lightPalette;
  const css = `
* { box-sizing: border-box; margin: 0 }
body { width: ${getContentWidthMm(paper)}mm; color: ${text}; background: #fff; overflow-wrap: anywhere;
  font: 10pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
h1 { font-size: 24pt; line-height: 1.15; margin: 9mm 0 2mm }
h2 { font-size: 14pt; line-height: 1.25 }
h3 { font-size: 11.5pt }
section { margin-top: 9mm }
.unbreakable, .code, tr { break-inside: avoid }
h2, h3, h3 + p, .task-heading { break-after: avoid }
.muted, figcaption { color: ${mutedText}; font-size: 9pt }
.subtitle { color: ${mutedText}; font-size: 12pt }
.note { white-space: pre-wrap; margin-top: 2mm }
.label, th { color: ${mutedText}; font-size: 7.5pt; font-weight: bold; text-transform: uppercase }

.masthead { display: flex; align-items: center; gap: 2mm; padding-bottom: 3mm;
  border-bottom: 0.8mm solid ${primary.fill} }
.masthead svg { width: 9mm; height: 9mm }
.masthead strong { flex: 1; font-size: 12pt }
.figures { display: flex; gap: 3mm; margin-top: 7mm }
.figures div { flex: 1; padding: 3.5mm 4mm; border-radius: 3mm; background: ${page} }
.figures strong { display: block; font-size: 16pt }

table { width: 100%; margin-top: 2mm; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 1.6mm 0; border-bottom: 0.2mm solid ${border}; text-align: left; vertical-align: baseline }
th + th, td + td { width: 1%; padding-left: 9mm; text-align: right; white-space: nowrap }
.total td { border-top: 0.4mm solid ${text}; border-bottom: 0; font-weight: bold }
.badge { display: inline-block; padding: 0.2mm 2.4mm; border-radius: 3mm; background: ${raised};
  font-size: 8.5pt; font-weight: bold }
.in_progress { color: ${primary.text}; background: ${primary.tint} }
.blocked { color: ${danger.text}; background: ${danger.tint} }
.done { color: ${accent.text}; background: ${accent.tint} }

.task-heading { padding: 3.5mm 4mm; border-radius: 3mm; background: ${page} }
.task-heading .badge { float: right; margin: 0.6mm 0 0 4mm }
.step { display: flow-root; margin-top: 4mm; padding-top: 4mm; border-top: 0.2mm solid ${border} }
.task-heading + .step, h2 + .step { padding-top: 0; border-top: 0 }
.step-text { display: flow-root }
.step td, .step th { padding-top: 1mm; padding-bottom: 1mm }
.part-number { display: inline-block; min-width: 5mm; margin-right: 1.5mm; border-radius: 2.5mm;
  font-size: 8.5pt; font-weight: bold; line-height: 5mm; text-align: center }
.code { float: right; margin-left: 8mm; font: bold 8.5pt Menlo, monospace; text-align: center }
.code svg { display: block; width: 20mm; height: 20mm; margin: 0 auto 2.2mm }

.photos { display: flex; gap: ${PHOTO_GAP_MM}mm; padding-top: 3mm }
.photo { position: relative; overflow: hidden; border-radius: 2mm; background: ${raised} }
.photo img, .photo svg { position: absolute }
.photo svg { width: 100%; height: 100% }
.missing { display: flex; align-items: center; justify-content: center; padding: 4mm; text-align: center }
figcaption { margin-top: 1mm; font-size: 8pt }`;
  return { html: `<style>${css}</style>` };
}
