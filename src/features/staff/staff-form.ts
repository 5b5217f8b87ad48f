import { z } from 'zod'

import type { Store } from '@/db/schema'
import { emailSchema, rejectField, shortTextSchema } from '@/lib/field-schemas'

import type { StaffMember } from './staff-service'

export const STAFF_ROLES = ['cashier', 'manager'] as const

export const staffFormSchema = z.object({
  email: emailSchema,
  role: z.enum(STAFF_ROLES),
  storeIds: z.array(z.string()).superRefine((storeIds, context) => {
    if (storeIds.length === 0) rejectField(context, 'staff.errors.noStore')
  }),
  canEditDocuments: z.boolean(),
})

/** Omits the member's stores that are not in `stores`, because they have been deleted. */
export function createStaffFormInput(
  member: StaffMember,
  stores: readonly Store[],
): z.input<typeof staffFormSchema> {
  return {
    email: member.email,
    role: member.role === 'manager' ? 'manager' : 'cashier',
    storeIds: member.storeIds.filter((storeId) => stores.some(({ id }) => id === storeId)),
    canEditDocuments: member.canEditDocuments,
  }
}

export const invitationCodeFormSchema = z.object({
  code: shortTextSchema.transform((text, context) => {
    const code = text.replace(/[\s-]/g, '').toUpperCase()
    return /^[A-Z\d]{8}$/.test(code) ? code : rejectField(context, 'staff.errors.codeFormat')
  }),
})
