/** A cashier sees customers and their sales-side figures only. */
import { eq, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { parties, type Membership, type Party, type PartyType } from '@/db/schema'
import { hasPermission } from '@/features/businesses/permissions'

export function canSeeSuppliers(membership: Membership): boolean {
  return hasPermission(membership, 'manage_purchases')
}

export function getVisibleType(membership: Membership, party: Party): PartyType {
  return canSeeSuppliers(membership) ? party.type : 'customer'
}

/** `IS NOT` keeps a left-joined row whose party has not arrived yet. */
export function isVisibleParty(membership: Membership): SQL | undefined {
  return canSeeSuppliers(membership) ? undefined : sql`${parties.type} IS NOT 'supplier'`
}

export function isVisibleLedger(membership: Membership, ledgerType: SQLiteColumn): SQL | undefined {
  return canSeeSuppliers(membership) ? undefined : eq(ledgerType, 'sales')
}
