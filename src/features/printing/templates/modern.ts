import { html } from '@/lib/html'

import * as sections from './sections'

/** A navy rule and tinted table headers, like the app itself. */
export const modernTemplate: sections.Template = {
  css: `
    header { padding: 1.2rem 0 1rem; border-top: 0.45rem solid #122f67; border-bottom: 1px solid #d8dde5; }
    h1 { font-size: 1.25rem; text-transform: uppercase; }
    h2 { font-size: 1.45rem; line-height: 1.3; color: #122f67; }
    th { background: #e9eef7; }
    td { border-bottom: 1px solid #e3e7ee; }
    .title { text-align: right; }
    .parties, .summary, .tax-summary, footer { margin-top: 1rem; }
    .lines { margin-top: 1.1rem; }
    .totals .total { margin-top: 0.3rem; padding-top: 0.4rem; border-top: 1.5px solid #122f67; color: #122f67; }
    .amount-in-words { margin-top: 0.6rem; padding: 0 0.55rem; color: #576172; text-align: right; break-before: avoid; }
  `,
  render: (model) => html`
    <header class="row">
      ${sections.renderLogo(model)} ${sections.renderIssuer(model)} ${sections.renderTitle(model)}
    </header>
    <div class="row parties">
      ${sections.renderRecipient(model)} ${sections.renderFields(model.fields)}
    </div>
    ${sections.renderLineTable(model)}
    <div class="row summary">${sections.renderUpiQr(model)} ${sections.renderTotals(model)}</div>
    ${sections.renderAmountInWords(model)} ${sections.renderTaxSummary(model)}
    <footer class="row">${sections.renderRemarks(model)} ${sections.renderSignature(model)}</footer>
  `,
}
