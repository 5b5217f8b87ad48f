import { router, useSegments } from 'expo-router'
import { useEffect } from 'react'
import { create } from 'zustand'

import { useSession } from '@/features/auth/components/use-session'
import { selectWorkspace } from '@/features/businesses/active-selection'
import { useWorkspace, useWorkspaceState } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useServices } from '@/hooks/use-services'

import { alertPayloadSchema, type AlertPayload } from '../alert-plan'

const usePendingPayload = create<AlertPayload | null>(() => null)

/** Opens the bills due on `dueDate`, switching business unless `businessIds` has the active one. */
export function openDueBills(payload: AlertPayload): void {
  usePendingPayload.setState(payload, true)
}

/** Handles notification taps and calls of `openDueBills`. */
export function useAlertNavigation(): void {
  const { notifications } = useServices()
  const { context } = useSession()
  const { showError } = useFeedback()
  const payload = usePendingPayload()
  const segments: string[] = useSegments()
  const isOnTab = segments.includes('(tabs)')
  const activeStore = useWorkspace().store
  const stores = useWorkspaceState().businesses.flatMap((business) => business.stores)
  const targetStore = [activeStore, ...stores].find(
    (store) => store.isActive && payload?.businessIds.includes(store.businessId),
  )
  const needsSwitch = targetStore !== undefined && targetStore !== activeStore

  useEffect(
    () =>
      notifications.subscribeToTaps((value) => {
        const { data } = alertPayloadSchema.safeParse(value)
        if (data) openDueBills(data)
      }),
    [notifications],
  )

  // A form left open during the switch would save into the other business, so screens close first.
  useEffect(() => {
    if (needsSwitch && router.canDismiss()) router.dismissTo('/')
  }, [needsSwitch, payload])

  useEffect(() => {
    if (!needsSwitch || !isOnTab) return
    const { businessId, id: storeId } = targetStore
    selectWorkspace(context, { businessId, storeId, showsAllStores: false }).catch(showError)
  }, [needsSwitch, isOnTab, targetStore, context, showError])

  useEffect(() => {
    if (!payload || needsSwitch) return
    usePendingPayload.setState(null, true)
    if (targetStore) router.push({ pathname: '/overdue', params: { dueDate: payload.dueDate } })
  }, [payload, needsSwitch, targetStore])
}
