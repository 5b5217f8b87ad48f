import { z } from 'zod'

import type { PartyType } from '@/db/schema'
import { gstinSchema } from '@/features/gst/gstin'
import { INDIAN_STATES } from '@/features/gst/states'
import type { BalanceSide } from '@/features/parties/balance-side'
import { listTranslations } from '@/i18n/translate'
import {
  amountSchema,
  dayCountSchema,
  emailSchema,
  longTextSchema,
  phoneSchema,
  shortTextSchema,
  signedAmountSchema,
} from '@/lib/field-schemas'

import { codeSchema, createChoiceSchema, moneyTextSchema, singleLineSchema } from './cell-schemas'
import type { ImportColumns } from './columns'

export interface PartyValues {
  name: string
  type?: PartyType
  phone?: string
  receivablePaise?: number
  payablePaise?: number
  /** The single balance column of Tally and Zoho. */
  balance?: { amountPaise: number; side?: BalanceSide }
  balanceSide?: BalanceSide
  gstin?: string
  stateCode?: string
  address?: string
  email?: string
  groupName?: string
  creditDays?: number
  id?: string
}

const STATE_ALIASES: Record<string, string[]> = {
  '05': ['Uttaranchal'],
  '07': ['New Delhi'],
  '21': ['Orissa'],
  '22': ['Chattisgarh'],
  '26': ['Dadra and Nagar Haveli'],
  '34': ['Pondicherry'],
  '35': ['Andaman and Nicobar'],
}

const stateSchema = createChoiceSchema(
  'imports.faults.state',
  INDIAN_STATES.map(({ code, name }) => [
    code,
    [name, code, String(Number(code)), code + name, name + code, ...(STATE_ALIASES[code] ?? [])],
  ]),
)

const sideSchema = createChoiceSchema('imports.faults.balanceSide', [
  ['toCollect', [...listTranslations('common.toCollect'), 'dr', 'debit', 'to receive']],
  ['toPay', [...listTranslations('common.toPay'), 'cr', 'credit']],
])

/** `1,200.00 Dr` carries its side. */
const balanceSchema = shortTextSchema
  .transform((text): { amountPaise: string; side?: string } => {
    const [, amount = text, side] = /^(.*?)\s*(dr|cr)\.?$/i.exec(text) ?? []
    return { amountPaise: amount, side }
  })
  .pipe(
    z.object({
      amountPaise: moneyTextSchema.pipe(signedAmountSchema),
      side: sideSchema.optional(),
    }),
  )

export const PARTY_COLUMNS: ImportColumns<PartyValues> = {
  name: {
    labelKey: 'exports.columns.partyName',
    aliases: ['display name', 'name', 'ledger name', 'customer name', 'supplier name', 'नाम'],
    format: 'text',
    schema: singleLineSchema,
  },
  type: {
    labelKey: 'imports.columns.partyType',
    aliases: ['contact type', 'type'],
    format: 'text',
    schema: createChoiceSchema('imports.faults.partyType', [
      ['customer', listTranslations('parties.type.customer')],
      ['supplier', [...listTranslations('parties.type.supplier'), 'vendor']],
      ['both', [...listTranslations('parties.type.both'), 'both', 'दोनों']],
    ]),
  },
  phone: {
    labelKey: 'common.phone',
    aliases: ['phone no', 'phone number', 'mobile', 'mobile no', 'mobile number', 'contact no'],
    // Zoho's `Phone` is the landline.
    preferredAliases: ['mobile phone'],
    format: 'text',
    schema: codeSchema.pipe(phoneSchema),
  },
  receivablePaise: {
    labelKey: 'imports.columns.receivable',
    aliases: ['receivable balance', 'receivable', 'to collect'],
    format: 'money',
    schema: moneyTextSchema.pipe(amountSchema),
  },
  payablePaise: {
    labelKey: 'imports.columns.payable',
    aliases: ['payable balance', 'payable', 'to pay'],
    format: 'money',
    schema: moneyTextSchema.pipe(amountSchema),
  },
  balance: {
    labelKey: 'imports.columns.balance',
    aliases: ['ledger opening balance', 'balance'],
    format: 'money',
    schema: balanceSchema,
  },
  balanceSide: {
    labelKey: 'imports.columns.balanceSide',
    aliases: ['ledger opening balance dr/cr', 'opening balance dr/cr', 'balance type'],
    format: 'text',
    schema: sideSchema,
  },
  gstin: {
    labelKey: 'gst.gstin',
    aliases: ['gst identification number', 'gstin/uin', 'gstin no', 'gst no', 'gst number'],
    format: 'text',
    schema: gstinSchema,
  },
  stateCode: {
    labelKey: 'gst.state',
    aliases: ['billing state', 'state name'],
    format: 'text',
    schema: stateSchema,
  },
  address: {
    labelKey: 'common.address',
    aliases: ['billing address'],
    format: 'text',
    schema: longTextSchema,
  },
  email: {
    labelKey: 'common.email',
    aliases: ['email id', 'email address'],
    format: 'text',
    schema: emailSchema,
  },
  groupName: {
    labelKey: 'imports.columns.group',
    aliases: ['group name', 'group', 'under'],
    format: 'text',
    schema: singleLineSchema,
  },
  creditDays: {
    labelKey: 'imports.columns.creditDays',
    aliases: ['credit period'],
    format: 'number',
    schema: shortTextSchema.transform((text) => text.replace(/days?$/i, '')).pipe(dayCountSchema),
  },
  id: { labelKey: 'exports.columns.id', aliases: [], format: 'text', schema: shortTextSchema },
}
