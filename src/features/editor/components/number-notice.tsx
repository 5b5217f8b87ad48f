import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { Notice } from '@/components/ui/notice'
import { useSession } from '@/features/auth/components/use-session'
import { getOverflowPrefix } from '@/features/numbering/document-numbers'
import { listAvailableNumbers } from '@/features/numbering/number-repository'
import { getSeriesKey, requestNumbers } from '@/features/numbering/number-reservation'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import { useDocumentContext, useDraftFields } from './use-editor'

/** Reserves numbers for the draft's series, and says so when the overflow series will be used. */
export function NumberNotice(): ReactNode {
  const t = useTranslate()
  const { crashReporter } = useServices()
  const context = useDocumentContext()
  const { type, date } = useDraftFields('type', 'date')
  const isSyncFailing = useStore(useSession().scheduler.state, (state) => state.failure !== null)
  const seriesKey = getSeriesKey(context, type, date)
  const { data: availableCount } = useLocalQuery(
    ['availableNumberCount', seriesKey],
    async ({ database }) => (await listAvailableNumbers(database, seriesKey)).length,
  )

  useEffect(() => {
    requestNumbers(context, type, date).catch(crashReporter.reportError)
  }, [context, type, date, crashReporter])

  if (availableCount !== 0 || !isSyncFailing) return null
  const { deviceCode } = context.membership
  if (deviceCode === null) return <Notice message={t('errors.noNumbers')} />
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('editor.overflowNotice', { prefix: getOverflowPrefix(type, deviceCode) })}
    />
  )
}
