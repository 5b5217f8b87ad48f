import { useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Button } from '@/components/ui/button'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import type { DateRange } from '@/lib/date-ranges'

import { PrintButton } from './print-button'
import { ShareButton } from './share-button'
import { usePrintActions } from './use-print-actions'
import { loadPaymentModel } from '../models/payment-model'
import type { ModelLoader } from '../models/print-model'
import { loadStatementModel } from '../models/statement-model'
import { loadTransferModel } from '../models/transfer-model'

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
}

export function ShareStatementButton({ partyId, range }: ShareStatementButtonProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { storeIds } = useWorkspace()
  const { share, a4, receipt, isRunning } = usePrintActions(() =>
    loadStatementModel(context, partyId, range, storeIds),
  )
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  return (
    <>
      <Button
        variant="plain"
        icon="share-social-outline"
        label={t('printing.statement.share')}
        isBusy={isRunning}
        style={{ paddingHorizontal: 0 }}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('printing.statement.title')}
          actions={[share, a4, receipt]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  )
}
