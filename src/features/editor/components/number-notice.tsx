import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { Notice } from '@/components/ui/notice'
import { useSession } from '@/features/auth/components/use-session'
import { getOverflowPrefix } from '@/features/numbering/document-numbers'
import { requestNumbers } from '@/features/numbering/number-reservation'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import { hasReservedNumber } from '../number-availability'
import { useDocumentContext, useDraftFields } from './use-editor'

/** Reserves numbers for the draft's series, and says so when the overflow series will be used. */
export function NumberNotice(): ReactNode {
  const t = useTranslate()
  const { crashReporter } = useServices()
  const context = useDocumentContext()
  const { type, date } = useDraftFields('type', 'date')
  const isSyncFailing = useStore(useSession().scheduler.state, (state) => state.failure !== null)
  const { data: hasNumber = true } = useLocalQuery(
    ['hasReservedNumber', context.storeId, type, date],
    () => hasReservedNumber(context, { type, date }),
  )

  useEffect(() => {
    requestNumbers(context, type, date).catch(crashReporter.reportError)
  }, [context, type, date, crashReporter])

  if (hasNumber) return null
  const { deviceCode } = context.membership
  if (deviceCode === null) return <Notice message={t('errors.noNumbers')} />
  if (!isSyncFailing)
    return <Notice tone="neutral" icon="sync-outline" message={t('editor.reservationNotice')} />
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('editor.overflowNotice', { prefix: getOverflowPrefix(type, deviceCode) })}
    />
  )
}
