/** The parts that every template arranges and styles in its own way. */
import { translate } from '@/i18n/translate'
import { html, type Html, type HtmlValue } from '@/lib/html'

import type { PrintField, PrintModel, PrintTable } from '../models/print-model'
import { buildQrSvgPath } from '../qr-code'

export interface Template {
  css: string
  render(model: PrintModel): Html
}

function renderLines(lines: readonly string[]): Html[] {
  return lines.map((line) => html`<p>${line}</p>`)
}

export function renderLogo({ logoUri }: PrintModel): HtmlValue {
  return logoUri && html`<img class="logo" src="${logoUri}" alt="${translate('printing.logo')}" />`
}

export function renderIssuer({ issuer }: PrintModel): Html {
  return html`<div class="issuer">
    <h2>${issuer.name}</h2>
    ${renderLines(issuer.details)}
  </div>`
}

export function renderTitle({ title, number, date }: PrintModel): Html {
  return html`<div class="title">
    <h1>${title}</h1>
    ${number && html`<p>${number}</p>`}
    <p>${date}</p>
  </div>`
}

export function renderRecipient({ recipientHeading, recipient }: PrintModel): Html {
  return html`<div class="recipient">
    <h3>${recipientHeading}</h3>
    <strong>${recipient.name}</strong>
    ${renderLines(recipient.details)}
  </div>`
}

function renderField({ label, value }: PrintField, className = ''): Html {
  return html`<div class="${className}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`
}

export function renderFields(fields: readonly PrintField[]): HtmlValue {
  return (
    fields.length > 0 && html`<dl class="fields">${fields.map((field) => renderField(field))}</dl>`
  )
}

function renderTable({ columns, rows }: PrintTable, className: string): Html {
  const classes = columns.map(({ kind, isPaperOnly }) =>
    isPaperOnly ? `${kind} paper-only` : kind,
  )
  const headers = columns.map(
    ({ label }, index) => html`<th class="${classes[index]}">${label}</th>`,
  )
  const renderRow = (cells: string[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${classes[index]}">${cell}</td>`)}
    </tr>`
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`
}

export function renderLineTable({ table, footnotes }: PrintModel): HtmlValue {
  return [
    table && renderTable(table, 'lines'),
    footnotes.length > 0 && html`<div class="footnotes muted">${renderLines(footnotes)}</div>`,
  ]
}

export function renderTaxSummary({ taxSummary }: PrintModel): HtmlValue {
  return taxSummary && renderTable(taxSummary, 'tax-summary paper-only')
}

export function renderTotals({ totals }: PrintModel): Html {
  return html`<dl class="totals">${totals.map((total) => renderField(total, total.emphasis))}</dl>`
}

export function renderAmountInWords({ amountInWords }: PrintModel): HtmlValue {
  return (
    amountInWords &&
    html`<p class="amount-in-words">
      ${translate('printing.totalInWords', { words: amountInWords })}
    </p>`
  )
}

export function renderUpiQr({ upi }: PrintModel): HtmlValue {
  if (!upi) return null
  const { viewBox, path } = buildQrSvgPath(upi.uri)
  return html`<figure class="upi">
    <svg viewBox="${viewBox}" aria-hidden="true"><path d="${path}" /></svg>
    <figcaption>${upi.caption}</figcaption>
  </figure>`
}

export function renderRemarks({ remarks }: PrintModel): Html {
  const renderRemark = ({ label, value }: PrintField): Html =>
    html`<div>
      <h3>${label}</h3>
      ${renderLines(value.split('\n'))}
    </div>`
  return html`<div class="remarks">${remarks.map(renderRemark)}</div>`
}

export function renderSignature({ issuer, signatureUri }: PrintModel): Html {
  const caption = translate('printing.signatory')
  return html`<div class="signature">
    <strong>${translate('printing.signedFor', { name: issuer.name })}</strong>
    <div>${signatureUri && html`<img src="${signatureUri}" alt="${caption}" />`}</div>
    <p class="muted">${caption}</p>
  </div>`
}
