import { Fragment, useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowCard } from '@/components/ui/card'
import { Chip, ChipRow } from '@/components/ui/chip'
import { SectionTitle } from '@/components/ui/section-title'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { DOCUMENT_RULES, LEDGER_TYPES } from '@/features/documents/document-rules'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { formatExampleNumber, type SeriesSettings } from '../series-form'
import { listSeriesSettings } from '../series-repository'
import { SeriesSheet } from './series-sheet'

export function NumberingScreen(): ReactNode {
  const t = useTranslate()
  const { store, stores } = useWorkspace()
  const activeStores = stores.filter(({ isActive }) => isActive)
  const [storeId, setStoreId] = useState(store.id)
  const [editedSeries, setEditedSeries] = useState<SeriesSettings | null>(null)
  const query = useLocalQuery(['seriesSettings', storeId], (context) =>
    listSeriesSettings(context, storeId),
  )

  function renderRow(series: SeriesSettings): ReactNode {
    return (
      <ListRow
        key={series.id}
        title={t(`common.documentType.${series.documentType}`)}
        valueDetail={formatExampleNumber(series)}
        hasChevron
        onPress={() => setEditedSeries(series)}
      />
    )
  }

  return (
    <Screen title={t('numbering.title')}>
      <QueryView query={query}>
        {(storeSeries) => (
          <ScrollContent>
            {activeStores.length > 1 && (
              <ChipRow>
                {activeStores.map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="radio"
                    label={name}
                    isSelected={id === storeId}
                    onPress={() => setStoreId(id)}
                  />
                ))}
              </ChipRow>
            )}
            {LEDGER_TYPES.map((ledgerType) => (
              <Fragment key={ledgerType}>
                <SectionTitle title={t(`numbering.sections.${ledgerType}`)} />
                <RowCard>
                  {storeSeries
                    .filter(
                      (series) => DOCUMENT_RULES[series.documentType].ledgerType === ledgerType,
                    )
                    .map(renderRow)}
                </RowCard>
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryView>
      {editedSeries && <SeriesSheet series={editedSeries} onClose={() => setEditedSeries(null)} />}
    </Screen>
  )
}
