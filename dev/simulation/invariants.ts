import { groupBy, omit, pickBy, sumBy, mapValues, uniq } from 'es-toolkit'
import { expect } from 'vitest'

import type { LedgerEntry } from '@/db/schema'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { loadRecordsByKey } from '@/features/sync/record-repository'
import { formatRecordKey, selectBatch } from '@/features/sync/records'

import { takeSnapshot, type DeviceSnapshot } from './device-snapshot'
import type { SimulationState } from './simulation-state'
import { listOutbox, type Step } from './steps'

/** Holds at any time: nothing that a sync stores hides the user's unsynced work. */
export const expectQueuedChangesVisible: Step = async (state, device) => {
  const patches = (await listOutbox(state, device)).flatMap((change) => change.patches)
  const records = await loadRecordsByKey(device.context.database, patches)
  const lastPatches = new Map(patches.map((patch) => [formatRecordKey(patch), patch]))
  for (const [key, { isCreation, values }] of lastPatches) {
    if (!isCreation && !records.has(key)) continue
    expect(records.get(key), `queued ${key} on device ${device.name}`).toMatchObject(
      omit(values, ['cancelledAt']),
    )
  }
}

/** Call after every device has synced without faults. */
export async function expectInvariants(state: SimulationState): Promise<void> {
  const snapshots = await Promise.all(
    state.devices.map((device) => takeSnapshot(device, state.businessId)),
  )
  const owner = snapshots.find(({ device }) => device === state.owner)!
  expect(state.issuedNumbers, 'issued numbers').toEqual(uniq(state.issuedNumbers))
  expectChangesStoredOnce(state, snapshots, owner)
  for (const snapshot of snapshots) {
    const { name } = snapshot.device
    const peer = snapshots.find((other) => describeAccess(other) === describeAccess(snapshot))!
    expect(snapshot.serverRecords, `server records of device ${name}`).toMatchObject(
      snapshot.records,
    )
    expect(snapshot.records, `records of device ${name}`).toEqual(peer.records)
    expect(snapshot.derivedTables, `derived tables of device ${name}`).toEqual(
      snapshot.rebuiltTables,
    )
    expectOnlyAccessRejections(snapshot)
    expectBalancesEqualOpenAmounts(snapshot)
    expectSameStock(snapshot, owner)
    if (snapshot.membership?.role === 'cashier') expectNoCostData(snapshot)
  }
}

function describeAccess({ membership }: DeviceSnapshot): string {
  return JSON.stringify([membership?.role, membership?.storeIds])
}

function expectChangesStoredOnce(
  { savedChanges, pushResults }: SimulationState,
  snapshots: readonly DeviceSnapshot[],
  owner: DeviceSnapshot,
): void {
  const rejectedChanges = snapshots.flatMap((snapshot) => snapshot.rejectedChanges)
  const storedChangeIds = [
    ...pushResults.filter(({ status }) => status === 'accepted').map(({ changeId }) => changeId),
    ...rejectedChanges.map(({ id }) => id),
  ]
  const storedDocumentIds = [
    ...selectBatch(owner.serverRecords, 'document').ids,
    ...rejectedChanges
      .filter(({ summary }) => summary.action === 'created')
      .map(({ document }) => document?.id),
  ]
  for (const [changeId, { device, createdDocumentIds }] of savedChanges) {
    expect(
      storedChangeIds.filter((id) => id === changeId),
      `copies of a change from device ${device.name}`,
    ).toHaveLength(1)
    for (const documentId of createdDocumentIds) {
      expect(
        storedDocumentIds.filter((id) => id === documentId),
        `copies of a bill from device ${device.name}`,
      ).toHaveLength(1)
    }
  }
}

/** The server may refuse a change for lack of access, or because it refused the record's creation. */
function expectOnlyAccessRejections({ device, rejectedChanges }: DeviceSnapshot): void {
  const patches = rejectedChanges.flatMap((change) => change.patches)
  const missingIds = patches.filter((patch) => patch.isCreation).map((patch) => patch.id)
  const unexplained = rejectedChanges.filter(
    (change) =>
      change.reason !== 'forbidden' &&
      !change.patches.some((patch) => !patch.isCreation && missingIds.includes(patch.id)),
  )
  expect(unexplained, `rejections on device ${device.name}`).toEqual([])
}

function sumNonZeroBy<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
  getValue: (row: Row) => number,
): object {
  return pickBy(
    mapValues(groupBy(rows, getKey), (group) => sumBy(group, getValue)),
    (sum) => sum !== 0,
  )
}

function expectBalancesEqualOpenAmounts({
  device,
  ledgerEntries,
  partyBalances,
}: DeviceSnapshot): void {
  const getKey = (row: Pick<LedgerEntry, 'partyId' | 'storeId' | 'ledgerType'>): string =>
    `${row.partyId}:${row.storeId}:${row.ledgerType}`
  const openAmounts = sumNonZeroBy(
    ledgerEntries.filter((entry) => entry.partyId !== null),
    getKey,
    (entry) => Math.sign(entry.balanceChangePaise) * entry.remainingPaise,
  )
  const balances = sumNonZeroBy(partyBalances, getKey, (row) => row.balancePaise)
  expect(balances, `balances on device ${device.name}`).toEqual(openAmounts)
}

function expectSameStock(snapshot: DeviceSnapshot, owner: DeviceSnapshot): void {
  const getQuantities = ({ stockLevels }: DeviceSnapshot): object =>
    sumNonZeroBy(
      stockLevels.filter(({ storeId }) => snapshot.membership?.storeIds.includes(storeId)),
      ({ itemId, storeId }) => `${itemId}:${storeId}`,
      ({ quantityMilli }) => quantityMilli,
    )
  expect(getQuantities(snapshot), `stock on device ${snapshot.device.name}`).toEqual(
    getQuantities(owner),
  )
}

function expectNoCostData({ device, records, stockLevels }: DeviceSnapshot): void {
  const costData = [
    ...selectBatch(records, 'item').records.filter((item) => item.purchasePricePaise !== null),
    ...selectBatch(records, 'document').records.filter(
      ({ type }) => DOCUMENT_RULES[type].ledgerType === 'purchase',
    ),
    ...selectBatch(records, 'stock_entry')
      .records.flatMap((entry) => entry.lines)
      .filter((line) => line.unitCostPaise !== null),
    ...selectBatch(records, 'expense').records,
    ...records.filter(
      ({ record }) => record && 'ledgerType' in record && record.ledgerType === 'purchase',
    ),
    ...stockLevels.filter((level) => level.valuePaise !== 0),
  ]
  expect(costData, `cost data on device ${device.name}`).toEqual([])
}
