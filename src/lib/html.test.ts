import { expect, test } from 'vitest'

import { html } from './html'

test('a value is escaped as text', () => {
  expect(html`<p>${'<script>&'}</p>`.markup).toBe('<p>&lt;script&gt;&amp;</p>')
})

test('a value cannot close a quoted attribute', () => {
  expect(html`<p title="${'" onclick="x'}"></p>`.markup).toBe(
    '<p title="&quot; onclick=&quot;x"></p>',
  )
})

test('nested templates in an array are escaped once', () => {
  expect(html`${['A&B', 'C'].map((name) => html`<b>${name}</b>`)}`.markup).toBe(
    '<b>A&amp;B</b><b>C</b>',
  )
})

test('null, undefined and false render nothing, but zero renders', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0')
})
