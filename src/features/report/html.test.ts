import { expect, test } from 'vitest';

import { html } from './html';

test('escapes interpolated text in content and attributes', () => {
  const text = `<&>"'`;
  expect(String(html`<b title="${text}">${text}</b>`)).toBe(
    '<b title="&lt;&amp;&gt;&quot;&#39;">&lt;&amp;&gt;&quot;&#39;</b>',
  );
});

test('nests markup and arrays without escaping twice', () => {
  expect(String(html`<b>${[html`<i>${'&'}</i>`, ['<']]}</b>`)).toBe('<b><i>&amp;</i>&lt;</b>');
});

test('renders zero, but nothing for null, undefined and false', () => {
  expect(String(html`${[null, undefined, false, 0]}`)).toBe('0');
});
