import type { PartyType, Permission } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { ChangeWriter } from '@/features/sync/change-service'

import type { ImportColumns, RowValues } from './columns'
import type { ImportKind } from './import-table'
import type { Identity, IdentityRules } from './record-matching'

/** The user's answers for new records whose row leaves the field blank. */
export interface ImportDefaults {
  /** Null until the user has chosen one. */
  taxRateBps: number | null
  priceIncludesTax: boolean
  partyType: PartyType
}

export const INITIAL_DEFAULTS: ImportDefaults = {
  taxRateBps: null,
  priceIncludesTax: false,
  partyType: 'customer',
}

export interface RowPlan {
  status: 'new' | 'updated' | 'unchanged'
  /** The fields that a new record takes from `ImportDefaults`. */
  usesDefault?: Partial<Record<keyof ImportDefaults, boolean>>
}

/** Plans one row against its matching record, if any. Throws a `RuleError` to refuse the row. */
export type RowPlanner<Values, Plan> = (values: Values, recordId: string | null) => Plan

/** What differs between importing items and importing parties. */
export interface Importer<Values extends RowValues, Plan extends RowPlan> extends IdentityRules {
  kind: ImportKind
  permission: Permission
  columns: ImportColumns<Values>
  getIdentity(values: Values): Identity
  /** Two rows of one file must not be equal in all of the returned fields. */
  listUniqueFields(values: Values): (keyof Values & string)[]
  /** The records that are not deleted, oldest first, each with its `id`. */
  loadIdentities(context: ServiceContext): Promise<Identity[]>
  loadPlanner(
    context: ServiceContext,
    recordIds: readonly string[],
    defaults: ImportDefaults,
  ): Promise<RowPlanner<Values, Plan>>
  writePlans(context: ServiceContext, change: ChangeWriter, plans: readonly Plan[]): Promise<void>
}
