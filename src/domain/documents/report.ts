import { buildBrandMarkSvg } from '../../constants/brandMark';
import { buildHtmlDocument, Html, html, type HtmlValue } from './html';
import { REPORT_CSS } from './reportStyles';

interface Report {
  title: string;
  subtitle: string;
  /** The right side of the page header. */
  aside?: Html;
  /** Rules added to `REPORT_CSS`. It must not contain users' text. */
  css?: string;
  body: HtmlValue;
}

interface ReportField {
  label: string;
  value: HtmlValue;
  /** Takes a whole row instead of a quarter of one. */
  isWide?: boolean;
}

/** Returns a branded US Letter document for `sharePdf` or `printHtml`. */
export function buildReport({ title, subtitle, aside, css = '', body }: Report): string {
  return buildHtmlDocument(
    `${title}: ${subtitle}`,
    REPORT_CSS + css,
    html`<header>
        <div class="mark">${new Html(buildBrandMarkSvg())}</div>
        <div class="titles">
          <h1>${title}</h1>
          <p class="muted">${subtitle}</p>
        </div>
        ${aside}
      </header>
      ${body}`,
  );
}

/** A boxed grid of labelled values. `false` entries are skipped. */
export function renderFields(fields: readonly (ReportField | false)[]): Html {
  const boxes = fields.map(
    (field) =>
      field &&
      html`<div class="${field.isWide && 'wide'}">
        <dt>${field.label}</dt>
        <dd>${field.value}</dd>
      </div>`,
  );
  return html`<dl>${boxes}</dl>`;
}

/** `title` and `headings` repeat on each page of the table. */
export function renderTable(
  headings: readonly HtmlValue[],
  rows: readonly (readonly HtmlValue[])[],
  className = '',
  title?: Html,
): Html {
  const renderRow = (cells: readonly HtmlValue[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table class="${className}">
    <thead>
      ${
        title &&
        html`<tr class="title">
          <th colspan="${headings.length}">${title}</th>
        </tr>`
      }
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
