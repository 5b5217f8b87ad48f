import { html } from '@/lib/html'

import * as sections from './sections'
import { buildFields } from '../models/print-model'

/** The ruled black-and-white form that wholesalers and accountants know. */
export const classicTemplate: sections.Template = {
  css: `
    html, h3, .fields dt { color: #000; }
    h1 { padding: 0.3rem; font-size: 1.15rem; text-align: center; text-transform: uppercase; background: #eee; }
    h2 { font-size: 1.8rem; line-height: 1.3; text-transform: uppercase; }
    h3 { text-decoration: underline; }
    th, td { border: 1px solid #000; padding-top: 0.3rem; padding-bottom: 0.3rem; }
    th { background: #eee; }
    header { align-items: center; padding: 0.8rem; text-align: center; }
    .box, .footnotes, .amount-in-words { border: 1px solid #000; }
    .box, .footnotes, .amount-in-words, table { margin-top: -1px; }
    .cells { gap: 0; }
    .cells > * { padding: 0.55rem; }
    .cells > * + * { border-left: 1px solid #000; }
    .fields { flex: 1.2; }
    .fields dd { font-weight: 600; }
    .cells > .totals { padding: 0.3rem 0; }
    .totals .total { margin: 0.2rem 0; border: solid #000; border-width: 1px 0; background: #eee; }
    .amount-in-words { padding: 0.4rem 0.55rem; font-weight: 600; }
    .signature { flex: 1; display: grid; align-content: space-between; align-self: stretch; max-width: none; }
    .upi { width: 11.5rem; }
    .logo + .issuer { margin-right: 15%; }
  `,
  render(model) {
    const identity = buildFields([
      ['printing.number', model.number],
      ['common.date', model.date],
    ])
    return html`
      <h1 class="box">${model.title}</h1>
      <header class="row box">${sections.renderLogo(model)} ${sections.renderIssuer(model)}</header>
      <div class="row box cells">
        ${sections.renderRecipient(model)} ${sections.renderFields([...identity, ...model.fields])}
      </div>
      ${sections.renderLineTable(model)}
      <div class="row box cells">
        ${sections.renderRemarks(model)} ${sections.renderTotals(model)}
      </div>
      ${sections.renderAmountInWords(model)} ${sections.renderTaxSummary(model)}
      <footer class="row box cells">
        ${sections.renderUpiQr(model)} ${sections.renderSignature(model)}
      </footer>
    `
  },
}
