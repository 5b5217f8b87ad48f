import type { Schemas } from '@/api/types'

export type DocumentType = Schemas['DocumentRecord']['type']
export type TemplateId = Schemas['DocumentRecord']['templateId']
export type RegistrationType = Schemas['BusinessRecord']['registrationType']
export type PartyType = Schemas['PartyRecord']['type']
export type ZeroRateType = Schemas['ItemRecord']['zeroRateType']
export type LedgerType = Schemas['PaymentRecord']['ledgerType']
export type PaymentDirection = Schemas['PaymentRecord']['direction']
export type PaymentMode = Schemas['PaymentRecord']['mode']
export type StockEntryType = Schemas['RedactedStockEntryRecord']['type']
export type ReminderChannel = Schemas['ReminderRecord']['channel']
export type ReminderStatus = Schemas['ReminderRecord']['status']
export type Role = Schemas['MembershipResponse']['role']
export type Permission = Schemas['Permission']
export type RejectionCode = Schemas['Rejection']['code']
export type ServerRecord = Schemas['PullResponse']['records'][number]
export type RecordType = ServerRecord['recordType']

/** On either ledger, a credit (a payment or return) settles a debit (a bill or refund). */
export type LedgerRole = 'debit' | 'credit'
