import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { QueryView } from '@/components/data/query-view'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { ChipRow } from '@/components/ui/chip'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { ChoiceChip } from '@/features/reports/components/choice-chip'
import { useReportSharing } from '@/features/reports/components/use-report-sharing'
import { buildReportParameters } from '@/features/reports/report-parameters'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatPeriod } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { resolvePeriod } from '@/lib/date-ranges'
import { spacing } from '@/theme/tokens'

import { gstr1Summary } from '../definitions/gstr1-reports'
import { ACCOUNTANT_WORKBOOK_ACTION } from '../exports/accountant-workbook'
import { loadFilingSummary } from '../filing-summary'
import { FILING_FREQUENCIES, listReturnPeriods, type FilingFrequency } from '../return-periods'
import { CheckStep, LockStep, PortalStep } from './filing-steps'

export function FilingScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const today = useToday()
  const { reportingStores: stores } = useWorkspace()
  const [frequency, setFrequency] = useState<FilingFrequency>('month')
  const [date, setDate] = useState(resolvePeriod('lastMonth', today).from)
  const period = resolvePeriod(frequency, date)
  const filters = { period, stores }
  const parameters = buildReportParameters(context, gstr1Summary, filters)
  const { sharing, progressSheet } = useReportSharing({ report: gstr1Summary, parameters })
  const query = useLocalQuery(['gstFiling', period, parameters.storeIds], () =>
    loadFilingSummary(context, parameters),
  )

  return (
    <Screen
      title={t('gstReports.filing.title')}
      subtitle={stores.map(({ name }) => name).join(', ')}
    >
      <View style={styles.filters}>
        <ChipRow wraps>
          <ChoiceChip
            icon="calendar-outline"
            title={t('common.period.title')}
            options={listReturnPeriods(frequency, today).map((range) => ({
              value: range.from,
              label: formatPeriod(range),
            }))}
            value={period.from}
            onChange={setDate}
          />
          <ChoiceChip
            title={t('gstReports.filing.frequency')}
            options={FILING_FREQUENCIES.map((value) => ({
              value,
              label: t(`gstReports.filing.${value}`),
            }))}
            value={frequency}
            onChange={setFrequency}
          />
        </ChipRow>
      </View>
      <QueryView query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}>
        {(summary) => (
          <ScrollContent>
            <CheckStep summary={summary} filters={filters} />
            <PortalStep refusal={summary.portalRefusal} onShare={sharing.run} />
            <LockStep />
          </ScrollContent>
        )}
      </QueryView>
      <Footer>
        <Button
          grow={1}
          icon={ACCOUNTANT_WORKBOOK_ACTION.icon}
          label={t(
            frequency === 'month'
              ? ACCOUNTANT_WORKBOOK_ACTION.labelKey
              : 'gstReports.share.accountantQuarter',
          )}
          isDisabled={sharing.isRunning}
          onPress={() => sharing.run(ACCOUNTANT_WORKBOOK_ACTION)}
        />
      </Footer>
      {progressSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
})
