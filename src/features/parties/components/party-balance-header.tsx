import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Badge } from '@/components/ui/badge'
import { Chip } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import type { DocumentType, Party, PartyType } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { openNewDocument } from '@/features/documents/components/document-navigation'
import { DocumentTypeSheet } from '@/features/documents/components/document-type-sheet'
import { DOCUMENT_TYPES, listDocumentTypes } from '@/features/documents/document-rules'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { getBalanceLabel } from '../party-labels'
import type { PartySummary } from '../party-repository'
import { getVisibleType } from '../party-visibility'

const DOCUMENT_TYPES_BY_PARTY_TYPE: Record<PartyType, DocumentType[]> = {
  customer: listDocumentTypes('sales'),
  supplier: listDocumentTypes('purchase'),
  both: DOCUMENT_TYPES,
}

export function PartyBalanceHeader({ summary }: { summary: PartySummary }): ReactNode {
  const { party, balancePaise, overduePaise } = summary
  const t = useTranslate()
  const label = getBalanceLabel(useWorkspace().membership, summary)
  const amount = formatMoneyShort(Math.abs(balancePaise))
  return (
    <Row align="flex-end" style={styles.wrapping}>
      <Column accessible role="group" aria-label={`${label}: ${amount}`} style={styles.balance}>
        <Text variant="caption" color="onNavigationMuted">
          {label}
        </Text>
        <AmountText variant="display" color="onNavigation" fullSizeLength={12}>
          {amount}
        </AmountText>
      </Column>
      <Row align="flex-end" style={[styles.wrapping, styles.trailing]}>
        {overduePaise > 0 && (
          <Column style={styles.badge}>
            <Badge
              tone="destructive"
              label={t('parties.detail.overdueAmount', { amount: formatMoneyShort(overduePaise) })}
            />
          </Column>
        )}
        {party.deletedAt === null && (
          <Column style={styles.action}>
            <NewBillChip party={party} />
          </Column>
        )}
      </Row>
    </Row>
  )
}

function NewBillChip({ party }: { party: Party }): ReactNode {
  const t = useTranslate()
  const { membership } = useWorkspace()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Chip icon="add" label={t('parties.detail.newBill')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DocumentTypeSheet
          title={t('parties.detail.newBill')}
          types={DOCUMENT_TYPES_BY_PARTY_TYPE[getVisibleType(membership, party)]}
          onSelect={(type) => openNewDocument(type, { partyId: party.id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  balance: { maxWidth: '100%' },
  trailing: { flexGrow: 1, maxWidth: '100%' },
  // Centres the badge on the amount's line.
  badge: { maxWidth: '100%', marginBottom: 12 },
  action: { marginLeft: 'auto' },
})
