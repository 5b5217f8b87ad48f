import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { PaymentsScreen } from '@/features/payments/components/payments-screen'
import { periodParameterSchema } from '@/lib/route-schemas'

export default function PaymentsRoute(): ReactNode {
  const period = periodParameterSchema.parse(useLocalSearchParams().period)
  return <PaymentsScreen period={period} />
}
