import { z } from 'zod'

import { getGstinStateCode, gstinSchema } from '@/features/gst/gstin'
import type { TranslationKey } from '@/i18n/translate'
import {
  allowBlank,
  longTextSchema,
  phoneSchema,
  rejectField,
  shortTextSchema,
} from '@/lib/field-schemas'

import type { BusinessFields } from './business-service'

export const REGISTRATION_TYPES = ['regular', 'composition', 'unregistered'] as const

/** Removes spaces, which keyboards and passbooks add, and then requires `pattern`. */
function createCodeSchema(pattern: RegExp, messageKey: TranslationKey): z.ZodType<string, string> {
  return shortTextSchema.transform((text, context) => {
    const code = text.replace(/\s/g, '')
    return pattern.test(code) ? code : rejectField(context, messageKey)
  })
}

const upiIdSchema = createCodeSchema(/^[\w.-]{2,}@[a-z][a-z\d.-]+$/i, 'businesses.errors.upiId')
const accountNumberSchema = createCodeSchema(/^\d{9,18}$/, 'businesses.errors.bankAccountNumber')
const ifscSchema = createCodeSchema(/^[a-z]{4}0[a-z\d]{6}$/i, 'businesses.errors.bankIfsc')

export const businessFormSchema = z
  .object({
    name: shortTextSchema,
    gstin: allowBlank(gstinSchema),
    stateCode: shortTextSchema,
    registrationType: z.enum(REGISTRATION_TYPES),
    legalName: allowBlank(shortTextSchema),
    address: allowBlank(longTextSchema),
    phone: allowBlank(phoneSchema),
    logoImageHash: z.string().nullable(),
    upiId: allowBlank(upiIdSchema),
    bankName: allowBlank(shortTextSchema),
    bankAccountNumber: allowBlank(accountNumberSchema),
    bankIfsc: allowBlank(ifscSchema.transform((code) => code.toUpperCase())),
    terms: allowBlank(longTextSchema),
    signatureImageHash: z.string().nullable(),
  })
  .transform((values, context) => {
    const { gstin, registrationType, bankAccountNumber, bankIfsc } = values
    if (gstin !== null && registrationType === 'unregistered') {
      return rejectField(context, 'businesses.errors.unregisteredGstin', {}, ['registrationType'])
    }
    if ((bankAccountNumber === null) !== (bankIfsc === null)) {
      const missingField = bankIfsc === null ? 'bankIfsc' : 'bankAccountNumber'
      return rejectField(context, 'businesses.errors.bankIncomplete', {}, [missingField])
    }
    return { ...values, stateCode: gstin ? getGstinStateCode(gstin) : values.stateCode }
  })

export type BusinessFormInput = z.input<typeof businessFormSchema>

export function createBusinessFormInput(business?: BusinessFields): BusinessFormInput {
  return {
    name: business?.name ?? '',
    gstin: business?.gstin ?? '',
    stateCode: business?.stateCode ?? '',
    registrationType: business?.registrationType ?? 'regular',
    legalName: business?.legalName ?? '',
    address: business?.address ?? '',
    phone: business?.phone ?? '',
    logoImageHash: business?.logoImageHash ?? null,
    upiId: business?.upiId ?? '',
    bankName: business?.bankName ?? '',
    bankAccountNumber: business?.bankAccountNumber ?? '',
    bankIfsc: business?.bankIfsc ?? '',
    terms: business?.terms ?? '',
    signatureImageHash: business?.signatureImageHash ?? null,
  }
}
