import { z } from 'zod'

import type { PartyType } from '@/db/schema'
import { getGstinStateCode, gstinSchema } from '@/features/gst/gstin'
import {
  allowBlank,
  amountSchema,
  dayCountSchema,
  emailSchema,
  longTextSchema,
  phoneSchema,
  shortTextSchema,
} from '@/lib/field-schemas'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'
import { formatPhone } from '@/lib/phone'

import { BALANCE_SIDES, getBalanceSide, getBalanceSign } from './balance-side'
import { DEFAULT_PARTY_FIELDS, type NewParty } from './party-service'

export const PARTY_TYPES = ['customer', 'supplier', 'both'] as const satisfies PartyType[]

export const partyFormSchema = z
  .object({
    type: z.enum(PARTY_TYPES),
    name: shortTextSchema,
    phone: allowBlank(phoneSchema),
    gstin: allowBlank(gstinSchema),
    stateCode: z.string().nullable(),
    openingAmount: allowBlank(amountSchema),
    openingSide: z.enum(BALANCE_SIDES),
    email: allowBlank(emailSchema),
    address: allowBlank(longTextSchema),
    groupId: z.string().nullable(),
    creditDays: allowBlank(dayCountSchema),
  })
  .transform(({ openingAmount, openingSide, ...fields }) => ({
    fields: {
      ...fields,
      stateCode: fields.gstin ? getGstinStateCode(fields.gstin) : fields.stateCode,
      creditDays: fields.creditDays ?? 0,
    },
    openingBalancePaise: openingAmount ? getBalanceSign(openingSide) * openingAmount : 0,
  }))

export type PartyFormValues = z.input<typeof partyFormSchema>
export type PartyFormOutput = z.output<typeof partyFormSchema>

export function buildPartyFormValues(input: NewParty, openingBalancePaise = 0): PartyFormValues {
  const party = { ...DEFAULT_PARTY_FIELDS, ...input }
  return {
    type: party.type,
    name: party.name,
    phone: party.phone ? formatPhone(party.phone) : '',
    gstin: party.gstin ?? '',
    stateCode: party.stateCode,
    openingAmount: formatDecimalInput(Math.abs(openingBalancePaise) || null, MONEY_DECIMALS),
    openingSide: getBalanceSide(openingBalancePaise, party.type),
    email: party.email ?? '',
    address: party.address ?? '',
    groupId: party.groupId,
    creditDays: formatDecimalInput(party.creditDays || null, 0),
  }
}
