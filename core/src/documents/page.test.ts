import { expect, test } from 'vitest';

import { html, multiline } from './html';
import { pdfPage, pdfTable } from './page';
import { fitsPdfFont } from './pdf/font';

test('text stays text, in an element and in an attribute', () => {
  const name = `<b>"Tom" & 'Jo'</b>`;
  expect(html`<p title="${name}">${name}</p>`.markup).toBe(
    `<p title="${'&#60;b&#62;&#34;Tom&#34; &#38; &#39;Jo&#39;&#60;/b&#62;'}">&#60;b&#62;&#34;Tom&#34; &#38; &#39;Jo&#39;&#60;/b&#62;</p>`,
  );
});

test('templates and lists nest, and absent values print nothing', () => {
  const items = [1, 0].map((count) => html`<b>${count}</b>`);
  expect(html`${items}${null}${false}${undefined}`.markup).toBe('<b>1</b><b>0</b>');
  expect(html`${multiline('a\r\n<b')}`.markup).toBe('a<br />&#60;b');
});

test('a page keeps the spaces in a sentence and none between its blocks', () => {
  const table = pdfTable({
    columns: [{ width: 100, align: 'right' }],
    rows: [{ strong: [html`Pay <b>now</b> please`] }],
  });
  expect(pdfPage({ title: 'Bill', body: table })).toContain(
    '</colgroup><tbody><tr class="strong"><td class="right">Pay <b>now</b> please</td></tr></tbody>',
  );
});

test('rows stay whole across pages, unless one could be taller than a page', () => {
  const keepsRows = (text) =>
    /dontBreakRows[^:]*:true/.test(
      pdfTable({ columns: [{ width: 50 }], rows: [['Design'], [multiline(text)]] }).markup,
    );
  expect(['Two\nlines', 'a\n'.repeat(60), 'word '.repeat(900)].map(keepsRows)).toEqual([
    true,
    false,
    false,
  ]);
});

test('the built-in font is trusted only with the scripts that it has', () => {
  expect(['Zoë Łukasz', 'Nguyễn', 'Ελένη', 'Дарья – €5'].every(fitsPdfFont)).toBe(true);
  expect(['山田', 'شركة', 'प्रिया', 'Cake 🎂'].some(fitsPdfFont)).toBe(false);
});
