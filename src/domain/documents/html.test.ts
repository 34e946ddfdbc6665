import { buildHtmlDocument, html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = `<b>"R&D's"`;
  const escapedText = '&lt;b&gt;&quot;R&amp;D&#39;s&quot;';
  expect(html`<p title="${text}">${text}</p>`.markup).toBe(
    `<p title="${escapedText}">${escapedText}</p>`,
  );
});

test('nested templates are escaped once', () => {
  const cells = ['<', 0].map((value) => html`<i>${value}</i>`);
  expect(html`${cells}`.markup).toBe('<i>&lt;</i><i>0</i>');
});

test('false, null and undefined render nothing', () => {
  expect(html`${false}${null}${undefined}`.markup).toBe('');
});

test('the document title is escaped', () => {
  expect(buildHtmlDocument('</title>', '', html``)).toContain('<title>&lt;/title&gt;</title>');
});
