import type { ReactNode } from 'react'

import { hasApiErrorCode } from '@/api/api-error'
import { Screen } from '@/components/layout/screen'
import type { QueryState } from '@/hooks/use-local-query'
import { describeError } from '@/i18n/describe-error'
import { useTranslate } from '@/i18n/use-translate'

import { EmptyState } from './empty-state'
import { Skeleton } from './skeleton'

interface QueryViewProps<Data> {
  query: QueryState<Data>
  children(data: Data): ReactNode
  /** Set this when `children` renders the `Screen`, so the other states get a header too. */
  screenTitle?: string
}

/** Renders `children` with the query's data, or else its loading or error state. */
export function QueryView<Data>({ query, children, screenTitle }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && query.error === null) return children(query.data)
  const state = <PendingState query={query} />
  return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>
}

export function PendingState({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useTranslate()
  if (query.error === null) return <Skeleton />
  const isOffline = hasApiErrorCode(query.error, 'unreachable')
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'destructive'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={describeError(query.error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: query.refetch,
      }}
    />
  )
}
