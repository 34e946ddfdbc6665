import { t } from '../../i18n';
import { buildHtmlDocument, Html, html } from '../documents/html';
import { joinDetails } from '../text';
import { createCode128Shape, createQrSvg } from './barcodes';
import type { LabelContent } from './content';

const SHEET_CSS = `
@page { margin: 0.5in; }
body { margin: 0; font: 9pt/1.3 Helvetica, Arial, sans-serif; }
section { display: inline-block; vertical-align: top; box-sizing: border-box; width: 3.4in;
  margin: 0 0.1in 0.1in 0; padding: 0.12in; border: 0.5pt dashed; break-inside: avoid; }
h1 { margin: 0 0 3pt; font: bold 11pt Menlo, monospace; }
p { margin: 0; overflow-wrap: anywhere; }
p:first-of-type, p:last-of-type { font-weight: bold; }
.qr { float: right; width: 0.95in; height: 0.95in; }
.seal .qr { width: 1.6in; height: 1.6in; }
.barcode { display: block; clear: both; width: 100%; height: 0.4in; padding-top: 4pt; }
`;

function renderBarcode(code: string): Html {
  const { moduleCount, path } = createCode128Shape(code);
  return html`<svg class="barcode" viewBox="-10 0 ${moduleCount + 20} 1" preserveAspectRatio="none">
    <path d="${path}" />
  </svg>`;
}

function renderLabel({ kind, code, qrText, rows }: LabelContent): Html {
  return html`<section class="${kind}">
    <div class="qr">${new Html(createQrSvg(qrText))}</div>
    <h1>${code}</h1>
    ${rows.map((parts) => html`<p>${joinDetails(...parts)}</p>`)}
    ${kind === 'bottle' && renderBarcode(code)}
  </section>`;
}

/** Returns an HTML page of labels with cutting lines, for Letter or A4 paper. */
export function buildLabelSheet(labels: readonly LabelContent[]): string {
  return buildHtmlDocument(t('printing.sheetTitle'), SHEET_CSS, html`${labels.map(renderLabel)}`);
}
