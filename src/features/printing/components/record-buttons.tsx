import type { ReactNode } from 'react'

import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import type { DateRange } from '@/lib/date-ranges'

import { loadPaymentModel } from '../models/payment-model'
import type { ModelLoader } from '../models/print-model'
import { loadStatementModel } from '../models/statement-model'
import { loadTransferModel } from '../models/transfer-model'
import { PrintButton } from './print-button'
import { ShareButton } from './share-button'

function FooterButtons({ loadModel }: { loadModel: ModelLoader }): ReactNode {
  return (
    <>
      <ShareButton grow={1} loadModel={loadModel} />
      <PrintButton grow={1} loadModel={loadModel} />
    </>
  )
}

export function PaymentReceiptButtons({ paymentId }: { paymentId: string }): ReactNode {
  const context = useServiceContext()
  return <FooterButtons loadModel={() => loadPaymentModel(context, paymentId)} />
}

export function TransferSlipButtons({ entryId }: { entryId: string }): ReactNode {
  const context = useServiceContext()
  return <FooterButtons loadModel={() => loadTransferModel(context, entryId)} />
}

interface ShareStatementButtonProps {
  partyId: string
  range: DateRange
  grow?: number
}

export function ShareStatementButton({
  partyId,
  range,
  grow,
}: ShareStatementButtonProps): ReactNode {
  const context = useServiceContext()
  const { storeIds } = useWorkspace()
  return (
    <ShareButton
      grow={grow}
      loadModel={() => loadStatementModel(context, partyId, range, storeIds)}
    />
  )
}
