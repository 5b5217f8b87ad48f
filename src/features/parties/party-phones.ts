import { and, eq, isNull } from 'drizzle-orm'

import { parties, type Party } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { normalizeDigits } from '@/lib/number-parsing'
import { normalizePhone } from '@/lib/phone'

import { isVisibleParty } from './party-visibility'

/** Maps each phone number in use to a party that has it. */
export async function loadPartiesByPhone(
  context: ServiceContext,
): Promise<Map<string, Pick<Party, 'id' | 'name'>>> {
  const rows = await context.database
    .select({ id: parties.id, name: parties.name, phone: parties.phone })
    .from(parties)
    .where(
      and(
        eq(parties.businessId, context.businessId),
        isNull(parties.deletedAt),
        isVisibleParty(context.membership),
      ),
    )
  return new Map(rows.flatMap(({ phone, ...party }) => (phone ? [[phone, party]] : [])))
}

/** Converts a whole or partly typed phone number to the form in which phones are stored. */
export function normalizePhoneSearch(searchText: string): string {
  return normalizePhone(searchText) ?? normalizeDigits(searchText).replace(/\s/g, '')
}
