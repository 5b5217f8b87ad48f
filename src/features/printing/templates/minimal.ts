import { html } from '@/lib/html'

import * as sections from './sections'

/** White space and two rules, with no filled areas, so it uses the least ink. */
export const minimalTemplate: sections.Template = {
  css: `
    h1 { font-size: 2.8rem; font-weight: 400; line-height: 1.3; }
    h2 { font-size: 1rem; }
    th { border-bottom: 1px solid #0f1828; font-size: 0.92rem; font-weight: 400; color: #576172; }
    th:first-child, td:first-child, .footnotes { padding-left: 0; }
    th:last-child, td:last-child { padding-right: 0; }
    .title { max-width: none; }
    .title p { display: inline-block; margin-right: 1.2rem; color: #576172; }
    .parties, .lines { margin-top: 1.6rem; }
    .fields { display: flex; flex-wrap: wrap; gap: 0.5rem 2.4rem; max-width: none !important; margin-top: 1rem; }
    .fields > div { display: block; }
    .fields dt { font-size: 0.92rem; }
    .fields dd { text-align: left; }
    .lines { border-bottom: 1px solid #0f1828; }
    .lines td { padding-top: 0.35rem; padding-bottom: 0.35rem; }
    .summary, .tax-summary, footer { margin-top: 1rem; }
    .totals > div { padding: 0.15rem 0; }
    .totals .total { font-size: 1.6rem; font-weight: 400; }
    .amount-in-words { color: #576172; }
    .tax-summary th { border-color: #d8dde5; }
    .upi { margin-left: -0.7rem; }
  `,
  render: (model) => html`
    <header class="row">${sections.renderTitle(model)} ${sections.renderLogo(model)}</header>
    <div class="row parties">
      ${sections.renderIssuer(model)} ${sections.renderRecipient(model)}
    </div>
    ${sections.renderFields(model.fields)} ${sections.renderLineTable(model)}
    <div class="row summary">
      <div class="fill">${sections.renderAmountInWords(model)} ${sections.renderUpiQr(model)}</div>
      ${sections.renderTotals(model)}
    </div>
    ${sections.renderTaxSummary(model)}
    <footer class="row">${sections.renderRemarks(model)} ${sections.renderSignature(model)}</footer>
  `,
}
