import { compact, groupBy, partition, sumBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { DocumentType, LedgerEntry, TradeDocument } from '@/db/schema'
import {
  DEFAULT_BUSINESS_FIELDS,
  type BusinessFields,
} from '@/features/businesses/business-service'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { formatState } from '@/features/gst/states'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import { listSettledRows, type SettledRow } from '@/features/payments/payment-repository'
import { findRecord } from '@/features/sync/record-repository'
import { formatDate } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { formatAmount, formatMoney } from '@/lib/number-format'

import { formatAmountInWords } from './amount-in-words'
import { buildUpiRequest, describeParty, getNoPartyName, loadBaseModel } from './base-model'
import { getDeclaration, getDocumentTitle, listCopyLabels } from './document-headings'
import { buildLineTable, buildTaxSummary, listLineFootnotes, listTaxHeads } from './document-tables'
import { buildFields, type PrintField, type PrintModel, type PrintTotal } from './print-model'

/** Neither `document` nor its business need be stored, so a rejected bill can still be shared. */
export async function loadDocumentModel(
  executor: Executor,
  document: TradeDocument,
): Promise<PrintModel> {
  const business = (await findRecord(executor, 'business', document.businessId)) ?? {
    ...DEFAULT_BUSINESS_FIELDS,
    id: document.businessId,
    name: document.businessName,
    stateCode: document.businessStateCode,
  }
  const ledgerEntry = await findLedgerEntry(executor, document.id)
  const balancePaise = ledgerEntry?.remainingPaise ?? document.grandTotalPaise
  return {
    ...(await loadBaseModel(executor, business)),
    ...describeParties(document, business),
    templateId: document.templateId,
    title: getDocumentTitle(document),
    fileTitle: document.number,
    number: document.number,
    date: formatDate(document.date),
    copyLabels: listCopyLabels(document),
    declaration: getDeclaration(document),
    isCancelled: document.cancelledAt !== null,
    fields: listHeaderFields(document),
    table: buildLineTable(document),
    footnotes: listLineFootnotes(document),
    totals: [...listTotals(document), ...(await loadSettlementTotals(executor, ledgerEntry))],
    amountInWords: formatAmountInWords(document.grandTotalPaise),
    taxSummary: buildTaxSummary(document),
    upi: requestsPayment(document)
      ? buildUpiRequest(business, balancePaise, document.number)
      : null,
    remarks: buildFields([
      ['printing.notes', document.notes],
      ['printing.bankDetails', requestsPayment(document) && formatBankDetails(business)],
      ['printing.terms', isSale(document) && business.terms],
    ]),
  }
}

/** A rejected bill's payments were rejected with it, so a UPI code could ask for them again. */
export async function loadRejectedDocumentModel(
  executor: Executor,
  document: TradeDocument,
): Promise<PrintModel> {
  return { ...(await loadDocumentModel(executor, document)), upi: null }
}

function isSale(document: TradeDocument): boolean {
  return DOCUMENT_RULES[document.type].ledgerType === 'sales'
}

function requestsPayment({ type, cancelledAt }: TradeDocument): boolean {
  return cancelledAt === null && (type === 'invoice' || type === 'proforma')
}

function describeParties(
  document: TradeDocument,
  business: BusinessFields,
): Pick<PrintModel, 'issuer' | 'recipientHeading' | 'recipient'> {
  const saleHeading =
    document.type === 'delivery_challan' ? 'printing.deliverTo' : 'printing.billTo'
  return {
    issuer: describeParty({
      name: document.businessName,
      legalName: document.businessLegalName,
      address: document.businessAddress,
      stateCode: document.businessStateCode,
      phone: business.phone,
      gstin: document.businessGstin,
    }),
    recipientHeading: translate(isSale(document) ? saleHeading : 'printing.supplier'),
    recipient: describeParty({
      name: document.partyName ?? getNoPartyName(DOCUMENT_RULES[document.type].ledgerType),
      address: document.partyAddress,
      stateCode: document.partyStateCode,
      phone: document.partyPhone,
      gstin: document.partyGstin,
    }),
  }
}

function listHeaderFields(document: TradeDocument): PrintField[] {
  const { date, dueDate, isGst, originalDate, supplierBillDate } = document
  const changesBalance = DOCUMENT_RULES[document.type].ledgerRole !== null
  return buildFields([
    ['printing.dueDate', dueDate !== null && dueDate !== date && formatDate(dueDate)],
    ['printing.originalNumber', document.originalNumber],
    ['printing.originalDate', originalDate && formatDate(originalDate)],
    ['printing.supplierBillNumber', document.supplierBillNumber],
    ['printing.supplierBillDate', supplierBillDate && formatDate(supplierBillDate)],
    ['printing.placeOfSupply', isGst && formatState(document.placeOfSupply)],
    ['printing.reverseCharge', isGst && changesBalance && translate('printing.no')],
  ])
}

function listTotals(document: TradeDocument): PrintTotal[] {
  const { isGst, taxablePaise, roundOffPaise, grandTotalPaise } = document
  return [
    {
      label: translate(isGst ? 'printing.taxableValue' : 'printing.subtotal'),
      value: formatAmount(taxablePaise),
    },
    ...listTaxHeads(document).map((head) => ({
      label: head.name,
      value: formatAmount(document[head.amountField]),
    })),
    ...buildFields([['printing.roundOff', roundOffPaise !== 0 && formatAmount(roundOffPaise)]]),
    { label: translate('common.total'), value: formatMoney(grandTotalPaise), emphasis: 'total' },
  ]
}

async function loadSettlementTotals(
  executor: Executor,
  entry: LedgerEntry | null,
): Promise<PrintTotal[]> {
  if (entry?.role !== 'debit') return []
  const settledRows = await listSettledRows({ database: executor }, entry.id)
  const [returns, payments] = partition(settledRows, (row) => row.sourceType in DOCUMENT_RULES)
  const returnsByType = groupBy(returns, (row) => row.sourceType)
  return [
    ...Object.entries(returnsByType).map(([type, rows]) => ({
      label: translate(`common.documentType.${type as DocumentType}`),
      value: formatAppliedAmount(rows),
    })),
    { label: translate('printing.paid'), value: formatAppliedAmount(payments) },
    {
      label: translate('printing.balance'),
      value: formatMoney(entry.remainingPaise),
      emphasis: 'balance',
    },
  ]
}

function formatAppliedAmount(rows: readonly SettledRow[]): string {
  return formatAmount(sumBy(rows, (row) => row.appliedPaise))
}

function formatBankDetails({ bankName, bankAccountNumber, bankIfsc }: BusinessFields): string {
  return compact([
    bankName,
    bankAccountNumber && translate('printing.accountNumber', { number: bankAccountNumber }),
    bankIfsc && `IFSC\u00a0${bankIfsc}`,
  ]).join(', ')
}
