import type { ReactNode } from 'react'

import { PaymentDetailScreen } from '@/features/payments/components/payment-detail-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function PaymentRoute(): ReactNode {
  const paymentId = useRouteId()
  return <PaymentDetailScreen paymentId={paymentId} />
}
