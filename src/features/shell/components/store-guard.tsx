import { router } from 'expo-router'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'

import { useWorkspace } from '@/features/businesses/components/use-workspace'

/**
 * Closes a screen when its store is no longer the active one. A deactivation, deletion or revoked
 * membership opens the user's next store, into which an open form must not save.
 */
export function StoreGuard({ children }: PropsWithChildren): ReactNode {
  const { store } = useWorkspace()
  const [initialStoreId] = useState(store.id)
  const hasStoreChanged = store.id !== initialStoreId
  useEffect(() => {
    if (hasStoreChanged) router.dismissTo('/')
  }, [hasStoreChanged])
  return !hasStoreChanged && children
}
