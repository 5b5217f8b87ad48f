import { sortBy } from 'es-toolkit'

import type { Schemas } from '@/api/types'
import type { ServerRecord } from '@/db/schema'

interface StoredRecord {
  record: ServerRecord
  version: number
  fieldTimestamps: Record<string, number>
}

type RecordPatch = Schemas['RecordPatch']

const DEFAULT_PAGE_LIMIT = 500

function formatKey(patch: RecordPatch): string {
  return `${patch.recordType}:${patch.id}`
}

/** The synced records of one business. */
export class MemoryRecords {
  private readonly storedByKey = new Map<string, StoredRecord>()
  private readonly acceptedChangeIds = new Set<string>()
  private version = 0

  constructor(private readonly businessId: string) {}

  listRecords(): ServerRecord[] {
    return [...this.storedByKey.values()].map(({ record }) => record)
  }

  pushChanges(userId: string, changes: readonly Schemas['Change'][]): Schemas['PushResponse'] {
    const outcomes = changes.map((change) => this.applyChange(userId, change))
    const results = changes.map((change, index) => ({
      ...outcomes[index]!,
      changeId: change.id,
      records: change.records.map(
        (patch) => this.storedByKey.get(formatKey(patch))?.record ?? null,
      ),
    }))
    return { results, serverTime: Date.now() }
  }

  pullPage(since = '0', limit = DEFAULT_PAGE_LIMIT): Schemas['PullResponse'] {
    const newer = [...this.storedByKey.values()].filter(({ version }) => version > Number(since))
    const endVersion = sortBy(newer, ['version'])[limit - 1]?.version ?? this.version
    return {
      reset: false,
      restored: false,
      records: newer.filter(({ version }) => version <= endVersion).map(({ record }) => record),
      cursor: String(endVersion),
      version: endVersion,
      latestVersion: this.version,
      serverTime: Date.now(),
    }
  }

  /** Merges `patches` under one new version. */
  writeRecords(userId: string, patches: readonly RecordPatch[], timestamp = Date.now()): void {
    this.version += 1
    for (const patch of patches) this.mergePatch(userId, patch, Math.min(timestamp, Date.now()))
  }

  private applyChange(
    userId: string,
    change: Schemas['Change'],
  ): Pick<Schemas['ChangeResult'], 'status' | 'rejection'> {
    if (this.acceptedChangeIds.has(change.id)) return { status: 'duplicate', rejection: null }
    if (change.records.some((patch) => this.hasDuplicateNumber(patch))) {
      const rejection = { code: 'duplicate_number', message: 'number is in use' } as const
      return { status: 'rejected', rejection }
    }
    this.acceptedChangeIds.add(change.id)
    this.writeRecords(userId, change.records, change.timestamp)
    return { status: 'accepted', rejection: null }
  }

  private hasDuplicateNumber({ id, values }: RecordPatch): boolean {
    return this.listRecords().some(
      (record) => 'number' in record && record.number === values.number && record.id !== id,
    )
  }

  /** A phone sends a field group whole, so merging by field keeps each group together. */
  private mergePatch(userId: string, patch: RecordPatch, timestamp: number): void {
    const stored = this.storedByKey.get(formatKey(patch))
    const fieldTimestamps = { ...stored?.fieldTimestamps }
    const fields: Record<string, unknown> = {
      recordType: patch.recordType,
      id: patch.id,
      businessId: this.businessId,
      createdBy: userId,
      createdAt: timestamp,
      ...stored?.record,
      updatedAt: Math.max(timestamp, stored?.record.updatedAt ?? 0),
      syncedAt: Date.now(),
    }
    for (const [name, value] of Object.entries(patch.values)) {
      const clearsCancellation = stored !== undefined && name === 'cancelledAt' && value === null
      if (clearsCancellation || timestamp < (fieldTimestamps[name] ?? 0)) continue
      fields[name] = value
      fieldTimestamps[name] = timestamp
    }
    const record = fields as ServerRecord
    this.storedByKey.set(formatKey(patch), { record, version: this.version, fieldTimestamps })
  }
}
