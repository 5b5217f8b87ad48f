import { router } from 'expo-router'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'

import { useWorkspace } from '@/features/businesses/components/use-workspace'

/**
 * Closes a screen when its business is no longer the active one. A deletion or a revoked membership
 * opens the user's next business, into which an open form must not save.
 */
export function BusinessGuard({ children }: PropsWithChildren): ReactNode {
  const { business } = useWorkspace()
  const [initialBusinessId] = useState(business.id)
  const hasBusinessChanged = business.id !== initialBusinessId
  useEffect(() => {
    if (hasBusinessChanged) router.dismissTo('/')
  }, [hasBusinessChanged])
  return !hasBusinessChanged && children
}
