import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { LockBooksScreen } from '@/features/gst-returns/components/lock-books-screen'

export default function LockBooksRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <LockBooksScreen />
    </RequirePermission>
  )
}
