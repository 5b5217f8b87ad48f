/** A store on real in-memory SQLite, in the state after a first sync. It needs no server. */
import { noop } from 'es-toolkit'

import { SERVER_RULES } from '@/api/generated/server-rules'
import type { SqliteConnection } from '@/db/database'
import { openDatabases } from '@/db/open-database'
import {
  memberships,
  numberBlocks,
  stores,
  type Membership,
  type RecordType,
  type Role,
} from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'
import {
  DEFAULT_BUSINESS_FIELDS,
  type BusinessFields,
} from '@/features/businesses/business-service'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { DOCUMENT_TYPES } from '@/features/documents/document-rules'
import { storeRecords } from '@/features/sync/record-store'
import type { LocalRecord, RecordFields } from '@/features/sync/records'
import { addDaysToDate, getFiscalYear, type BusinessDate } from '@/lib/dates'
import { createIdGenerator } from '@/lib/ids'

import { nodeCryptography } from '../node/dependencies'
import { openNodeConnection, readMigrationScripts } from '../node/sqlite'

export const TEST_DATE: BusinessDate = '2027-01-08'
export const TEST_BUSINESS = {
  name: 'Gupta General Store',
  gstin: '27ZZZPZ0001Z1Z9',
  stateCode: '27',
  address: '14 Market Road, Pune 411002',
}
const RESERVED_NUMBER_COUNT = 200

export interface TestContext extends ServiceContext {
  /** Moves the clock to noon in India on `date`. */
  setDate(date: BusinessDate): void
}

interface TestContextOptions {
  business?: Partial<BusinessFields>
  date?: BusinessDate
  connection?: SqliteConnection
}

type BusinessContext = Omit<TestContext, 'storeId'>

/** The owner of a regular business in state 27, in its store "Main". */
export async function createTestContext({
  business,
  date = TEST_DATE,
  connection = openNodeConnection(),
}: TestContextOptions = {}): Promise<TestContext> {
  let timeMs = 0
  const getTime = (): number => timeMs++
  const setDate = (newDate: BusinessDate): void =>
    void (timeMs = Date.parse(`${newDate}T12:00:00+05:30`))
  setDate(date)

  const generateId = createIdGenerator(getTime, nodeCryptography.getRandomBytes)
  const businessId = generateId()
  const context: BusinessContext = {
    ...(await openDatabases({ primary: connection }, readMigrationScripts())),
    userId: generateId(),
    businessId,
    membership: createMembership(businessId, 'owner', []),
    getTime,
    setDate,
    generateId,
    notifyChange: noop,
  }
  await replaceRows(context.database, memberships, [context.membership])
  await storeServerRecord(context, 'business', businessId, {
    ...DEFAULT_BUSINESS_FIELDS,
    ...TEST_BUSINESS,
    ...business,
  })
  await storeServerRecord(context, 'staff_name', generateId(), {
    userId: context.userId,
    name: 'Owner',
  })
  return addTestStore(context, 'Main')
}

/** Adds a store with its series and reserved numbers, and returns the context of that store. */
export async function addTestStore(context: BusinessContext, name: string): Promise<TestContext> {
  const { businessId, database, generateId } = context
  const storeId = generateId()
  await storeServerRecord(context, 'store', storeId, {
    name,
    address: null,
    isActive: true,
    deletedAt: null,
  })
  const storeCount = await database.$count(stores)
  const fiscalYears = new Set(
    [-365, 0, 365].map((dayCount) => getFiscalYear(addDaysToDate(getToday(context), dayCount))),
  )

  for (const documentType of DOCUMENT_TYPES) {
    const defaultPrefix = SERVER_RULES.defaultPrefixes[documentType]
    const prefix = storeCount === 1 ? defaultPrefix : defaultPrefix.slice(0, 2) + storeCount
    await storeServerRecord(context, 'number_series', generateId(), {
      storeId,
      documentType,
      prefix,
      startNumber: 1,
      startFiscalYear: null,
    })
    const block = {
      businessId,
      storeId,
      documentType,
      nextNumber: 1,
      lastNumber: RESERVED_NUMBER_COUNT,
    }
    await replaceRows(
      database,
      numberBlocks,
      [...fiscalYears].map((fiscalYear) => ({ ...block, fiscalYear, requestId: generateId() })),
    )
  }
  return { ...context, storeId }
}

/** The same database and store, with the permissions of `role`. */
export function assumeRole(context: TestContext, role: Role): TestContext {
  return { ...context, membership: createMembership(context.businessId, role, [context.storeId]) }
}

/** Stores a record as a pull would. */
export function storeServerRecord<Type extends RecordType>(
  context: BusinessContext,
  recordType: Type,
  id: string,
  fields: RecordFields<Type>,
): Promise<void> {
  const time = context.getTime()
  const metadata = {
    id,
    businessId: context.businessId,
    createdBy: context.userId,
    createdAt: time,
    updatedAt: time,
    syncedAt: time,
  }
  const record = { ...fields, ...metadata } as unknown as LocalRecord
  return context.database.runTransaction((transaction) =>
    storeRecords(transaction, [{ recordType, id, record }]),
  )
}

function createMembership(businessId: string, role: Role, storeIds: string[]): Membership {
  return {
    businessId,
    role,
    storeIds,
    permissions: [...SERVER_RULES.rolePermissions[role]],
    deviceCode: '01',
  }
}
