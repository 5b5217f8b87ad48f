import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { RecordPaymentScreen } from '@/features/payments/components/record-payment-screen'
import { PAYMENT_DIRECTIONS } from '@/features/payments/ledger-entries'
import { ignoreInvalid, textParameterSchema } from '@/lib/route-schemas'

const parametersSchema = z.object({
  partyId: textParameterSchema,
  documentId: textParameterSchema,
  direction: ignoreInvalid(z.enum(PAYMENT_DIRECTIONS)),
})

export default function RecordPaymentRoute(): ReactNode {
  return (
    <RequirePermission permission="create_sales">
      <RecordPaymentScreen {...parametersSchema.parse(useLocalSearchParams())} />
    </RequirePermission>
  )
}
