import { useEffect } from 'react'

import { showToast } from '@/components/overlay/toast'
import { translate } from '@/i18n/translate'

import type { SyncScheduler } from '../sync-scheduler'

export function useRejectionToast(scheduler: SyncScheduler): void {
  useEffect(
    () =>
      scheduler.state.subscribe((state, previousState) => {
        const count = state.rejectionCount - previousState.rejectionCount
        if (count > 0) showToast(translate('sync.notSaved.toast', { count }), 'error')
      }),
    [scheduler],
  )
}
