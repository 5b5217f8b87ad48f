/** Defaults for the parts in sections.ts. Lengths are in rem, so one font size scales a page. */
export const SECTION_CSS = `
  article { position: relative; }
  /* Chromium rounds the page's width up and then clips the excess, which can hold a border. */
  @media print { article { padding-right: 2px; } }
  article + article { break-before: page; }
  h3 { font-size: 0.92rem; font-weight: 400; color: #576172; }
  dl > div { display: flex; justify-content: space-between; gap: 0 1.2rem; }
  dd { text-align: right; }
  .row { display: flex; justify-content: space-between; gap: 1.2rem; break-inside: avoid; }
  .fill, .issuer, .recipient, .remarks { flex: 1; min-width: 0; }
  .copy-label { margin-bottom: 0.3rem; font-size: 0.85rem; text-align: right; }
  .declaration { margin-bottom: 0.5rem; font-weight: 600; text-align: center; }
  .logo { width: 5rem; height: 5rem; object-fit: contain; }
  .title { max-width: 45%; }
  .fields { max-width: 50%; }
  .fields dt { color: #576172; overflow-wrap: normal; }
  .lines .text { width: 36%; min-width: 7rem; }
  .lines th, .code { white-space: nowrap; }
  .footnotes { padding: 0.3rem 0.55rem; font-size: 0.85rem; break-before: avoid; }
  .totals { flex: none; min-width: 38%; margin-left: auto; }
  .totals > div { padding: 0.2rem 0.55rem; white-space: nowrap; }
  .totals .total { font-size: 1.2rem; font-weight: 600; }
  .totals .balance { font-weight: 600; }
  .amount-in-words { text-wrap: balance; }
  .tax-summary { font-size: 0.92rem; break-inside: avoid; }
  .tax-summary th, .tax-summary td { padding-top: 0.25rem; padding-bottom: 0.25rem; }
  .upi { flex: none; width: 10.5rem; font-size: 0.85rem; text-align: center; }
  .upi svg { display: block; background: #fff; }
  .remarks { font-size: 0.92rem; }
  .remarks > div + div { margin-top: 0.6rem; }
  .signature { align-self: flex-end; max-width: 38%; font-size: 0.92rem; text-align: right; }
  .signature div { height: 3.6rem; }
  .signature img { max-width: 100%; height: 100%; object-fit: contain; }
  .cancelled-mark {
    position: absolute; top: 12rem; left: 50%; z-index: 1; padding: 0 1.5rem;
    transform: translateX(-50%) rotate(-20deg); border: 0.3rem solid; border-radius: 0.8rem;
    color: #d40014; opacity: 0.6; font-size: 3.6rem; font-weight: 600; white-space: nowrap;
  }
  /* A fixed element repeats on every printed page. */
  @media print { .cancelled-mark { position: fixed; top: 30%; } }
`

/** Follows a template's own rules, and keeps the same markup readable in the phone's preview. */
export const NARROW_SCREEN_CSS = `
  @media screen and (max-width: 600px) {
    html { font-size: 10.5px; }
    body { padding: 1.2rem; }
    th, td { padding-left: 0.35rem; padding-right: 0.35rem; }
    .paper-only { display: none; }
    .logo { width: 3.4rem; height: 3.4rem; }
    .fields { max-width: 56%; }
    .fields > div { column-gap: 0.6rem; }
    .totals { min-width: 56%; }
    .signature div { height: 2.4rem; }
  }
`
