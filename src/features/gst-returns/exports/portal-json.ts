/** Serializes a GSTR-1 with the keys of the portal's upload file. */
import { groupBy, omit } from 'es-toolkit'

import type { BusinessDate } from '@/lib/dates'

import type { DocumentRate, Gstr1, HsnTotal, NumberRun, RateTotal } from '../gstr1'
import {
  listDocumentNatures,
  listHsnTables,
  listNilRows,
  toPercent,
  toPortalQuantity,
  toRupees,
  truncateDescription,
} from './portal-tables'

type JsonObject = Record<string, unknown>
/** The rows of one document, one per rate. */
type DocumentRates = [DocumentRate, ...DocumentRate[]]

/** Other exporters write versions from GST3.0.4 to GST3.2.4, and this literal hash. */
const FILE_FORMAT = { version: 'GST3.2.4', hash: 'hash' }
/** Reverse charge, SEZ supplies and deemed exports are out of scope. */
const REGULAR_SUPPLY = { rchrg: 'N', inv_typ: 'R' }

/** `2027-01-08` → `08-01-2027` */
function formatPortalDate(date: BusinessDate): string {
  return date.split('-').reverse().join('-')
}

/** `MMYYYY` of the period's last month. */
export function formatFilingPeriod({ range }: Gstr1): string {
  const [year, month] = range.to.split('-')
  return `${month}${year}`
}

function serializeTax(total: RateTotal): JsonObject {
  return {
    rt: toPercent(total.taxRateBps),
    txval: toRupees(total.taxablePaise),
    iamt: toRupees(total.igstPaise),
    camt: toRupees(total.cgstPaise),
    samt: toRupees(total.sgstPaise),
    csamt: 0,
  }
}

/** A listed document without a GSTIN is inter-state, so its items have IGST only. */
function serializeItem(rate: DocumentRate, index: number): JsonObject {
  const tax = serializeTax(rate)
  return { num: index + 1, itm_det: rate.gstin === null ? omit(tax, ['camt', 'samt']) : tax }
}

function serializeInvoice(rates: DocumentRates): JsonObject {
  const [{ number, date, documentValuePaise, gstin, placeOfSupply }] = rates
  return {
    inum: number,
    idt: formatPortalDate(date),
    val: toRupees(documentValuePaise),
    ...(gstin !== null && { pos: placeOfSupply, ...REGULAR_SUPPLY }),
    itms: rates.map(serializeItem),
  }
}

function serializeNote(rates: DocumentRates): JsonObject {
  const [{ number, date, documentValuePaise, gstin, placeOfSupply }] = rates
  return {
    ntty: 'C',
    nt_num: number,
    nt_dt: formatPortalDate(date),
    val: toRupees(documentValuePaise),
    pos: placeOfSupply,
    ...(gstin === null ? { typ: 'B2CL' } : REGULAR_SUPPLY),
    itms: rates.map(serializeItem),
  }
}

function serializeHsnRow(total: HsnTotal, index: number): JsonObject {
  return {
    num: index + 1,
    hsn_sc: total.hsnSac ?? undefined,
    desc: truncateDescription(total.description),
    uqc: total.unitCode,
    qty: toPortalQuantity(total.quantityMilli),
    ...serializeTax(total),
  }
}

function serializeNumberRun(run: NumberRun, index: number): JsonObject {
  return {
    num: index + 1,
    from: run.firstNumber,
    to: run.lastNumber,
    totnum: run.issuedCount,
    cancel: run.cancelledCount,
    net_issue: run.issuedCount - run.cancelledCount,
  }
}

function groupRates(rates: readonly DocumentRate[], key: keyof DocumentRate): DocumentRates[] {
  return Object.values(groupBy(rates, (rate) => String(rate[key]))) as DocumentRates[]
}

/** Undefined when every list is empty, so that `JSON.stringify` omits the whole section. */
function omitEmptyLists(lists: Record<string, unknown[]>): JsonObject | undefined {
  const entries = Object.entries(lists).filter(([, list]) => list.length > 0)
  return entries.length > 0 ? Object.fromEntries(entries) : undefined
}

function serializeTaxedSections({
  b2b,
  b2cl,
  b2cs,
  cdnr,
  cdnur,
}: Gstr1): Record<string, JsonObject[]> {
  return {
    b2b: groupRates(b2b, 'gstin').map((rates) => ({
      ctin: rates[0].gstin,
      inv: groupRates(rates, 'recordId').map(serializeInvoice),
    })),
    b2cl: groupRates(b2cl, 'placeOfSupply').map((rates) => ({
      pos: rates[0].placeOfSupply,
      inv: groupRates(rates, 'recordId').map(serializeInvoice),
    })),
    b2cs: b2cs.map((total) => ({
      sply_ty: total.isInterState ? 'INTER' : 'INTRA',
      pos: total.placeOfSupply,
      typ: 'OE',
      ...serializeTax(total),
    })),
    cdnr: groupRates(cdnr, 'gstin').map((rates) => ({
      ctin: rates[0].gstin,
      nt: groupRates(rates, 'recordId').map(serializeNote),
    })),
    cdnur: groupRates(cdnur, 'recordId').map(serializeNote),
  }
}

export function serializeGstr1(gstin: string, gstr1: Gstr1): string {
  const nilRows = listNilRows(gstr1).map((row) => ({
    sply_ty: row.code,
    nil_amt: toRupees(row.nilRatedPaise),
    expt_amt: toRupees(row.exemptPaise),
    ngsup_amt: toRupees(row.nonGstPaise),
  }))
  const hsnTables = listHsnTables(gstr1).map(
    ({ key, rows }) => [key, rows.map(serializeHsnRow)] as const,
  )
  const documentNatures = listDocumentNatures(gstr1).map(({ code, runs }) => ({
    doc_num: code,
    docs: runs.map(serializeNumberRun),
  }))
  return JSON.stringify({
    gstin,
    fp: formatFilingPeriod(gstr1),
    ...FILE_FORMAT,
    ...omitEmptyLists(serializeTaxedSections(gstr1)),
    nil: omitEmptyLists({ inv: nilRows }),
    hsn: omitEmptyLists(Object.fromEntries(hsnTables)),
    doc_issue: omitEmptyLists({ doc_det: documentNatures }),
  })
}
