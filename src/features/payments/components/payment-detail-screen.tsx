import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { Column, Row } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { AmountText } from '@/components/ui/amount-text'
import { Badge } from '@/components/ui/badge'
import { Card, Divider, RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { PaymentReceiptButtons } from '@/features/printing/components/record-buttons'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { isRefund } from '../ledger-entries'
import { getPaymentPartyName, getUnallocatedLabel } from '../payment-labels'
import { loadPaymentDetail, type PaymentDetail } from '../payment-repository'
import { CancelPaymentButton } from './cancel-payment-button'
import { CreditNotice } from './credit-notice'
import { LedgerEntryRow } from './ledger-entry-row'
import { PaymentTile } from './payment-tile'

export function PaymentDetailScreen({ paymentId }: { paymentId: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['payment', paymentId], (context) =>
    loadPaymentDetail(context, paymentId),
  )
  return (
    <Screen title={t('payments.detail.title')}>
      <QueryView query={query}>{(detail) => <PaymentContent detail={detail} />}</QueryView>
    </Screen>
  )
}

function PaymentContent({ detail }: { detail: PaymentDetail }): ReactNode {
  const { payment, party, isCancelled, settledRows } = detail
  const t = useTranslate()
  const partyName = getPaymentPartyName(payment, party?.name ?? null)
  return (
    <>
      <ScrollContent>
        <PaymentCard detail={detail} />
        <RowCard>
          <ListRow
            title={partyName}
            leading={<IconTile name={partyName} />}
            hasChevron={party !== null}
            onPress={party ? () => router.push(`/parties/${party.id}`) : undefined}
          />
        </RowCard>
        {party && (
          <CreditNotice
            scope={{ partyId: party.id, storeIds: [payment.storeId], creditId: payment.id }}
          />
        )}
        {settledRows.length > 0 && (
          <>
            <SectionTitle title={t('payments.allocation.title')} />
            <RowCard>
              {settledRows.map((row) => (
                <LedgerEntryRow
                  key={row.id}
                  row={row}
                  value={formatMoneyShort(row.appliedPaise)}
                  valueDetail={
                    row.remainingPaise > 0 &&
                    t('payments.allocation.left', { amount: formatMoneyShort(row.remainingPaise) })
                  }
                />
              ))}
            </RowCard>
          </>
        )}
        {!isCancelled && <CancelPaymentButton payment={payment} />}
      </ScrollContent>
      {!isCancelled && (
        <Footer>
          <PaymentReceiptButtons paymentId={payment.id} />
        </Footer>
      )}
    </>
  )
}

function PaymentCard({ detail }: { detail: PaymentDetail }): ReactNode {
  const { payment, isCancelled, unallocatedPaise } = detail
  const t = useTranslate()
  const { stores } = useWorkspace()
  const store = stores.find(({ id }) => id === payment.storeId)
  return (
    <Card>
      <Row gap="md">
        <PaymentTile direction={payment.direction} />
        <Column flex={1}>
          <Row>
            <Text variant="caption">
              {t(`payments.byMode.${payment.direction}.${payment.mode}`)}
            </Text>
            {isRefund(payment) && <Badge label={t('payments.refund')} tone="warning" />}
            {isCancelled && <Badge label={t('payments.cancelledLabel')} tone="neutral" />}
          </Row>
          <AmountText
            variant="display"
            color={isCancelled ? 'mutedForeground' : 'foreground'}
            fullSizeLength={13}
          >
            {formatMoneyShort(payment.amountPaise)}
          </AmountText>
        </Column>
      </Row>
      <Divider />
      <DetailRow label={t('common.date')} value={formatDate(payment.date)} />
      {payment.reference !== null && (
        <DetailRow label={t('payments.reference')} value={payment.reference} />
      )}
      {store && stores.length > 1 && <DetailRow label={t('payments.store')} value={store.name} />}
      {unallocatedPaise > 0 && (
        <DetailRow
          label={getUnallocatedLabel(payment)}
          value={formatMoneyShort(unallocatedPaise)}
          valueColor="warning"
        />
      )}
    </Card>
  )
}
