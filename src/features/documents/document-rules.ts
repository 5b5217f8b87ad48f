import type { DocumentType, LedgerRole, LedgerType, Permission } from '@/db/schema'

export interface DocumentRules {
  ledgerType: LedgerType
  /** Null for a type that does not change a balance. */
  ledgerRole: LedgerRole | null
  stockDirection: -1 | 0 | 1
  conversionTypes: readonly DocumentType[]
  returnTypes: readonly DocumentType[]
  /** The second character of this type's overflow prefix, as in `XI03`. */
  overflowLetter: string
}

const NO_EFFECT = {
  ledgerRole: null,
  stockDirection: 0,
  conversionTypes: [],
  returnTypes: [],
} as const
const SALES = { ...NO_EFFECT, ledgerType: 'sales' } as const
const PURCHASE = { ...NO_EFFECT, ledgerType: 'purchase' } as const
const OFFER = { ...SALES, conversionTypes: ['invoice', 'sales_order'] } as const

export const DOCUMENT_RULES: Record<DocumentType, DocumentRules> = {
  invoice: {
    ...SALES,
    ledgerRole: 'debit',
    stockDirection: -1,
    conversionTypes: ['delivery_challan'],
    returnTypes: ['sales_return', 'credit_note'],
    overflowLetter: 'I',
  },
  quotation: { ...OFFER, overflowLetter: 'Q' },
  estimate: { ...OFFER, overflowLetter: 'E' },
  proforma: { ...OFFER, overflowLetter: 'F' },
  sales_order: { ...SALES, conversionTypes: ['invoice', 'delivery_challan'], overflowLetter: 'S' },
  delivery_challan: {
    ...SALES,
    stockDirection: -1,
    conversionTypes: ['invoice'],
    overflowLetter: 'L',
  },
  credit_note: { ...SALES, ledgerRole: 'credit', stockDirection: 1, overflowLetter: 'C' },
  sales_return: { ...SALES, ledgerRole: 'credit', stockDirection: 1, overflowLetter: 'R' },
  purchase_bill: {
    ...PURCHASE,
    ledgerRole: 'debit',
    stockDirection: 1,
    returnTypes: ['purchase_return', 'debit_note'],
    overflowLetter: 'B',
  },
  purchase_order: { ...PURCHASE, conversionTypes: ['purchase_bill'], overflowLetter: 'P' },
  purchase_return: { ...PURCHASE, ledgerRole: 'credit', stockDirection: -1, overflowLetter: 'T' },
  debit_note: { ...PURCHASE, ledgerRole: 'credit', stockDirection: -1, overflowLetter: 'D' },
}

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_RULES) as DocumentType[]

export const LEDGER_TYPES: readonly LedgerType[] = ['sales', 'purchase']

/** The type that records a sale or a purchase. */
export const BILL_TYPE_BY_LEDGER: Record<LedgerType, DocumentType> = {
  sales: 'invoice',
  purchase: 'purchase_bill',
}

export const MAX_LINE_COUNT = 500
export const MAX_CHARGE_COUNT = 20

export function listDocumentTypes(ledgerType: LedgerType): DocumentType[] {
  return DOCUMENT_TYPES.filter((type) => DOCUMENT_RULES[type].ledgerType === ledgerType)
}

/** The permission to create, or to edit or cancel, a document or payment of `ledgerType`. */
export function getLedgerPermission(ledgerType: LedgerType, action: 'create' | 'edit'): Permission {
  if (ledgerType === 'purchase') return 'manage_purchases'
  return action === 'create' ? 'create_sales' : 'edit_sales'
}

export type LinkKind = 'conversion' | 'return'

/** How a document of `type` relates to its source. A credit or debit note counts as a return. */
export function getLinkKind(type: DocumentType): LinkKind {
  return DOCUMENT_RULES[type].ledgerRole === 'credit' ? 'return' : 'conversion'
}

/** Only a note has the "Goods returned" switch. */
export function isNoteType(type: DocumentType): boolean {
  return type === 'credit_note' || type === 'debit_note'
}

export function canLinkTypes(sourceType: DocumentType, type: DocumentType): boolean {
  const { conversionTypes, returnTypes } = DOCUMENT_RULES[sourceType]
  return conversionTypes.includes(type) || returnTypes.includes(type)
}
