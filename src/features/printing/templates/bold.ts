import { html } from '@/lib/html'

import * as sections from './sections'

/** A maroon and saffron banner like a shop's signboard, with striped rows. */
export const boldTemplate: sections.Template = {
  css: `
    header { align-items: center; padding: 1rem 1.4rem; border-radius: 0.8rem 0.8rem 0 0; background: #7a1230; color: #fff; }
    h1 { flex: 1 0 auto; font-size: 1.3rem; text-transform: uppercase; }
    h2 { font-size: min(2.3rem, 6vw); line-height: 1.25; }
    h3 { font-weight: 600; color: #7a1230; text-transform: uppercase; }
    .logo { padding: 0.3rem; border-radius: 0.6rem; background: #fff; }
    .title {
      display: flex; flex-wrap: wrap; align-items: center; gap: 0 1.2rem; max-width: none;
      padding: 0.5rem 1.4rem; border-radius: 0 0 0.8rem 0.8rem; background: #ffb627; font-weight: 600;
    }
    .parties, .lines, .summary, .tax-summary, footer { margin-top: 0.8rem; }
    .recipient strong { font-size: 1.25rem; }
    .lines { border-bottom: 2px solid #7a1230; }
    .lines th { background: #2b1219; color: #fff; }
    .lines td { padding-top: 0.28rem; padding-bottom: 0.28rem; }
    .lines td.text { font-weight: 600; }
    .lines tr:nth-child(even), .tax-summary th { background: #fdf1e2; }
    .totals .total { margin: 0.3rem 0; padding: 0.45rem 0.55rem; border-radius: 0.5rem; background: #7a1230; color: #fff; font-size: 1.45rem; }
    .amount-in-words { margin-top: 0.6rem; font-weight: 600; text-align: right; break-before: avoid; }
    footer { padding-top: 0.8rem; border-top: 0.3rem solid #ffb627; }
  `,
  render: (model) => html`
    <header class="row">${sections.renderIssuer(model)} ${sections.renderLogo(model)}</header>
    ${sections.renderTitle(model)}
    <div class="row parties">
      ${sections.renderRecipient(model)} ${sections.renderFields(model.fields)}
    </div>
    ${sections.renderLineTable(model)}
    <div class="row summary">${sections.renderUpiQr(model)} ${sections.renderTotals(model)}</div>
    ${sections.renderAmountInWords(model)} ${sections.renderTaxSummary(model)}
    <footer class="row">${sections.renderRemarks(model)} ${sections.renderSignature(model)}</footer>
  `,
}
