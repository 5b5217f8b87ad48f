import type { ApiClient } from '@/api/api-client'
import type { DeviceContext } from '@/features/businesses/service-context'

export interface SyncContext extends DeviceContext {
  api: ApiClient
  deviceId: string
}

export interface SyncObserver {
  /** Runs when the cycle's first request has succeeded. */
  onServerReached?(): void
  /** `fraction` runs from 0 to 1 over a pull of several pages. */
  onPullProgress?(fraction: number): void
  onChangesRejected?(changeCount: number): void
  /** Runs before each batch and page, so that sign-out does not wait for a long sync. */
  throwIfStopped?(): void
}

/** For actions that need a connection: they call the API, then pull the result. */
export interface OnlineContext extends SyncContext {
  syncNow(): Promise<void>
}
