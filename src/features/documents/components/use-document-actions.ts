import { compact } from 'es-toolkit'
import { router } from 'expo-router'

import type { MenuAction } from '@/components/overlay/menu-sheet'
import type { TradeDocument } from '@/db/schema'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { getSettlingDirection } from '@/features/payments/ledger-entries'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { translate } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import type { DocumentDetail } from '../document-detail'
import { DOCUMENT_RULES, type LinkKind } from '../document-rules'
import { applyAdvance } from '../document-service'
import { DOCUMENT_ICONS } from './document-labels'

interface DocumentActionOptions {
  isJustSaved: boolean
  onChooseLink(kind: LinkKind): void
}

interface DocumentActions {
  /** The footer's button. */
  mainAction: MenuAction | undefined
  /** Rows below the preview. */
  otherActions: MenuAction[]
}

export function useDocumentActions(
  detail: DocumentDetail,
  { isJustSaved, onChooseLink }: DocumentActionOptions,
): DocumentActions {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const advance = useAction(async () => {
    await applyAdvance(context, detail.id, detail.advancePaise)
    showSuccess(t('documents.view.advanceUsed'))
  })
  const isInvoice = detail.type === 'invoice'
  const { partyId, storeId } = detail.document
  const isSalesReturn = DOCUMENT_RULES.invoice.returnTypes.includes(detail.type)
  const isCounterBill = isInvoice || (isSalesReturn && partyId === null)
  // A return's credit can settle only a bill of the same store.
  const canExchange = isSalesReturn && detail.balancePaise > 0 && storeId === context.storeId

  const [mainAction, ...displacedActions] = compact<MenuAction | false | null>([
    isCounterBill &&
      isJustSaved && {
        label: t('documents.new.invoice'),
        icon: 'add',
        // Replacing keeps the stack short through a day of sales.
        onPress: () => router.replace('/documents/new?type=invoice'),
      },
    detail.balancePaise > 0 && createPaymentAction(detail.document),
    !isInvoice &&
      detail.pendingLines.length > 0 && {
        label: t('documents.link.conversion'),
        icon: 'swap-horizontal',
        onPress: () => onChooseLink('conversion'),
      },
  ])
  const otherActions = compact<MenuAction | false | null>([
    ...displacedActions,
    canExchange && {
      label: t('documents.view.exchange'),
      icon: 'swap-horizontal',
      onPress: () =>
        router.push({ pathname: '/documents/new', params: { type: 'invoice', partyId } }),
    },
    detail.advancePaise > 0 && {
      label: t('documents.view.useAdvance', { amount: formatMoneyShort(detail.advancePaise) }),
      icon: 'cash-outline',
      onPress: advance.run,
    },
    detail.isReturnable && {
      label: t('documents.link.return'),
      icon: DOCUMENT_ICONS.sales_return,
      onPress: () => onChooseLink('return'),
    },
  ])
  return { mainAction, otherActions }
}

function createPaymentAction({ id, type, partyId }: TradeDocument): MenuAction | null {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[type]
  if (ledgerRole === null || partyId === null) return null
  const params = {
    partyId,
    documentId: id,
    direction: getSettlingDirection(ledgerType, ledgerRole),
  }
  return {
    label: translate(ledgerRole === 'debit' ? 'payments.record' : 'documents.view.recordRefund'),
    icon: 'wallet-outline',
    onPress: () => router.push({ pathname: '/payments/new', params }),
  }
}
