import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ContactsScreen } from '@/features/contacts/components/contacts-screen'

export default function ContactsRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_customers">
      <ContactsScreen />
    </RequirePermission>
  )
}
