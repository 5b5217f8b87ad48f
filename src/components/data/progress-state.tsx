import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'

import { EmptyState, type EmptyStateProps } from './empty-state'

interface ProgressStateProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  fraction: number
  cancelLabel: string
  onCancel(): void
}

/** Fills a screen while a long task runs. */
export function ProgressState({
  fraction,
  cancelLabel,
  onCancel,
  ...state
}: ProgressStateProps): ReactNode {
  return (
    <EmptyState {...state}>
      <ProgressBar fraction={fraction} label={state.title} />
      <Button variant="outline" label={cancelLabel} onPress={onCancel} />
    </EmptyState>
  )
}
