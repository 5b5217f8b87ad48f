import { useQuery } from '@tanstack/react-query'
import { createContext } from 'react'
import { useStore } from 'zustand'

import { useRequiredContext } from '@/hooks/use-required-context'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import type { LockController } from '../lock-controller'
import { MAX_FAILURE_COUNT, type LockRecord } from '../lock-record'

export const LockControllerContext = createContext<LockController | null>(null)

export function useLockController(): LockController {
  return useRequiredContext(LockControllerContext, 'LockControllerContext')
}

/** Null while the app lock is off. */
export function useLockRecord(): LockRecord | null {
  return useStore(useLockController().state, (state) => state.record)
}

export function useWrongPinMessage({ failureCount }: LockRecord): string | undefined {
  const t = useTranslate()
  if (failureCount === 0) return undefined
  return t('appLock.wrongPin', { count: MAX_FAILURE_COUNT - failureCount })
}

export function useHasBiometrics(): boolean {
  const { biometrics } = useServices()
  return useQuery({ queryKey: ['biometrics'], queryFn: biometrics.isEnrolled }).data ?? false
}
