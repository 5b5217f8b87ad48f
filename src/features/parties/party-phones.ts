import { and, eq, isNull, type SQL } from 'drizzle-orm'

import { parties, type Party } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { normalizeDigits } from '@/lib/number-parsing'
import { normalizePhone } from '@/lib/phone'

import { isVisibleParty } from './party-visibility'

/** Maps each phone number in use to the name of a party that has it. */
export async function loadPartyNamesByPhone(context: ServiceContext): Promise<Map<string, string>> {
  const rows = await selectPartyPhones(context)
  return new Map(rows.flatMap(({ phone, name }) => (phone ? [[phone, name]] : [])))
}

/** The name of a party other than `excludedId` that has `phone`. */
export async function findPartyNameByPhone(
  context: ServiceContext,
  phone: string,
  excludedId?: string,
): Promise<string | null> {
  const rows = await selectPartyPhones(context, eq(parties.phone, phone))
  return rows.find(({ id }) => id !== excludedId)?.name ?? null
}

/** Converts a whole or partly typed phone number to the form in which phones are stored. */
export function normalizePhoneSearch(searchText: string): string {
  return normalizePhone(searchText) ?? normalizeDigits(searchText).replace(/\s/g, '')
}

function selectPartyPhones(
  { database, businessId, membership }: ServiceContext,
  condition?: SQL,
): Promise<Pick<Party, 'id' | 'name' | 'phone'>[]> {
  return database
    .select({ id: parties.id, name: parties.name, phone: parties.phone })
    .from(parties)
    .where(
      and(
        eq(parties.businessId, businessId),
        isNull(parties.deletedAt),
        isVisibleParty(membership),
        condition,
      ),
    )
}
