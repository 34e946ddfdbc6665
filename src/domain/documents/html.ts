import escapeHtml from 'escape-html';

/** Markup that `html` inserts unescaped. Construct it directly only for generated SVG or CSS. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof Html) return value.markup;
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes text, concatenates arrays and omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}

/** Returns a complete HTML document. `css` must not contain users' text. */
export function buildHtmlDocument(title: string, css: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new Html(`<style>${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
