import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { RecordPaymentScreen } from '@/features/payments/components/record-payment-screen'
import { PAYMENT_DIRECTIONS } from '@/features/payments/ledger-entries'

const parametersSchema = z.object({
  partyId: z.string().optional().catch(undefined),
  documentId: z.string().optional().catch(undefined),
  direction: z.enum(PAYMENT_DIRECTIONS).optional().catch(undefined),
})

export default function RecordPaymentRoute(): ReactNode {
  return (
    <RequirePermission permission="create_sales">
      <RecordPaymentScreen {...parametersSchema.parse(useLocalSearchParams())} />
    </RequirePermission>
  )
}
