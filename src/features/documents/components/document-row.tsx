import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import type { BusinessDate } from '@/lib/dates'
import { formatMoneyShort } from '@/lib/number-format'

import type { DocumentSummary } from '../document-list-repository'
import { DOCUMENT_RULES } from '../document-rules'
import { getPartyLabel, getStatusBadge } from './document-labels'
import { openDocument } from './document-navigation'

interface DocumentRowProps {
  summary: DocumentSummary
  today: BusinessDate
}

export function DocumentRow({ summary, today }: DocumentRowProps): ReactNode {
  const t = useTranslate()
  const { number, type, grandTotalPaise } = summary
  const { ledgerRole } = DOCUMENT_RULES[type]
  return (
    <ListRow
      title={getPartyLabel(summary)}
      subtitle={
        <Row gap="xs">
          <Text variant="caption" numberOfLines={2}>
            {ledgerRole === 'debit' ? number : `${number} · ${t(`common.documentType.${type}`)}`}
          </Text>
          {summary.syncedAt === null && (
            <View role="img" aria-label={t('documents.list.notSynced')}>
              <Icon name="cloud-upload-outline" size={15} color="mutedForeground" />
            </View>
          )}
        </Row>
      }
      value={formatMoneyShort(ledgerRole === 'credit' ? -grandTotalPaise : grandTotalPaise)}
      isValueStruck={summary.status === 'cancelled'}
      valueDetail={<Badge {...getStatusBadge(summary, today)} />}
      onPress={() => openDocument(summary.id)}
    />
  )
}
