import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { PaymentDetailScreen } from '@/features/payments/components/payment-detail-screen'

export default function PaymentRoute(): ReactNode {
  const paymentId = String(useLocalSearchParams().id)
  return <PaymentDetailScreen paymentId={paymentId} />
}
