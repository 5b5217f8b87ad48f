import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { PaymentsScreen } from '@/features/payments/components/payments-screen'
import { PERIOD_PRESETS } from '@/lib/date-ranges'

const parametersSchema = z.object({
  period: z.enum(PERIOD_PRESETS).catch('month'),
})

export default function PaymentsRoute(): ReactNode {
  return <PaymentsScreen {...parametersSchema.parse(useLocalSearchParams())} />
}
