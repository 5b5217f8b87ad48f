import { randomUUID } from 'node:crypto'

import { SERVER_RULES } from '@/api/generated/server-rules'
import type { Schemas } from '@/api/types'
import { BLOCK_SIZE } from '@/features/numbering/document-numbers'

import { MemoryRecords } from './memory-records'

export class MemoryBusiness {
  readonly id: string
  readonly records: MemoryRecords
  private readonly storeIds = new Set<string>()
  private readonly deviceIds: string[] = []
  private readonly blocksByRequestId = new Map<string, Schemas['NumberBlockResponse']>()
  private readonly lastNumbersBySeries = new Map<string, number>()

  constructor(
    readonly owner: Schemas['UserResponse'],
    { id, profile }: Schemas['CreateBusinessRequest'],
  ) {
    this.id = id
    this.records = new MemoryRecords(id)
    const staffName = { userId: owner.id, name: owner.displayName }
    this.records.writeRecords(owner.id, [
      { recordType: 'business', id, values: profile },
      { recordType: 'staff_name', id: randomUUID(), values: staffName },
    ])
    this.createStore({ id: randomUUID(), name: 'Main', address: null })
  }

  createStore({ id, ...fields }: Schemas['CreateStoreRequest']): void {
    if (this.storeIds.has(id)) return
    const storeCount = this.storeIds.add(id).size
    const series = Object.entries(SERVER_RULES.defaultPrefixes).map(([documentType, prefix]) => ({
      storeId: id,
      documentType,
      prefix: storeCount === 1 ? prefix : prefix.slice(0, 2) + storeCount,
      startNumber: 1,
      startFiscalYear: null,
    }))
    this.records.writeRecords(this.owner.id, [
      { recordType: 'store', id, values: { ...fields, isActive: true, deletedAt: null } },
      ...series.map((values) => ({ recordType: 'number_series', id: randomUUID(), values })),
    ])
  }

  registerDevice(deviceId: string): Schemas['MembershipResponse'] {
    if (!this.deviceIds.includes(deviceId)) this.deviceIds.push(deviceId)
    const sequence = this.deviceIds.indexOf(deviceId) + 1
    return {
      businessId: this.id,
      role: 'owner',
      permissions: [...SERVER_RULES.rolePermissions.owner],
      storeIds: [],
      deviceCode: sequence.toString(36).toUpperCase().padStart(2, '0'),
    }
  }

  reserveNumbers(request: Schemas['ReserveNumbersRequest']): Schemas['NumberBlockResponse'] {
    const earlierBlock = this.blocksByRequestId.get(request.requestId)
    if (earlierBlock) return earlierBlock
    const seriesKey = `${request.storeId}:${request.documentType}:${request.fiscalYear}`
    const lastReserved = this.lastNumbersBySeries.get(seriesKey) ?? 0
    const block = { firstNumber: lastReserved + 1, lastNumber: lastReserved + BLOCK_SIZE }
    this.lastNumbersBySeries.set(seriesKey, block.lastNumber)
    this.blocksByRequestId.set(request.requestId, block)
    return block
  }
}
