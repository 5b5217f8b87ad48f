import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/notice'
import { useTranslate } from '@/i18n/use-translate'

import { useChangeCounts } from './use-sync-status'

/** Needs no workspace, so a user who has lost every membership can reach their rejected bills. */
export function NotSavedNotice(): ReactNode {
  const t = useTranslate()
  const { rejectedCount } = useChangeCounts()
  if (rejectedCount === 0) return null
  return (
    <Notice
      tone="destructive"
      message={t('sync.notSaved.count', { count: rejectedCount })}
      action={{ label: t('sync.notSaved.review'), onPress: () => router.push('/not-saved') }}
    />
  )
}
