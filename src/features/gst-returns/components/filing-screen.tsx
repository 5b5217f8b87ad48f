import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { SelectField } from '@/components/form/select-field'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Card, RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { SectionTitle } from '@/components/ui/section-title'
import { SegmentedControl } from '@/components/ui/segmented-control'
import {
  usePermission,
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { useReportSharing } from '@/features/reports/components/use-report-sharing'
import { formatFigure, getColumn } from '@/features/reports/report-format'
import { buildReportLink } from '@/features/reports/report-links'
import { buildReportParameters, type ReportFilters } from '@/features/reports/report-parameters'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { resolvePeriod } from '@/lib/date-ranges'

import { gstr1Summary } from '../definitions/gstr1-reports'
import { ACCOUNTANT_WORKBOOK_ACTION } from '../exports/accountant-workbook'
import { PORTAL_JSON_ACTION, PORTAL_WORKBOOK_ACTION } from '../exports/portal-actions'
import { loadFilingSummary, type FilingCheck } from '../filing-summary'
import {
  FILING_FREQUENCIES,
  formatReturnPeriod,
  listReturnPeriods,
  type FilingFrequency,
} from '../return-periods'
import { formatLockStatus } from './lock-status'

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
      <ScrollContent>
        <Card>
          <SegmentedControl
            options={FILING_FREQUENCIES.map((value) => ({
              value,
              label: t(`gstReports.filing.${value}`),
            }))}
            value={frequency}
            onChange={setFrequency}
          />
          <SelectField
            label={t('common.period.title')}
            options={listReturnPeriods(frequency, today).map((range) => ({
              value: range.from,
              label: formatReturnPeriod(range),
            }))}
            value={period.from}
            onChange={setDate}
          />
        </Card>
        <QueryView query={{ ...query, data: query.isPlaceholderData ? undefined : query.data }}>
          {({ checks, portalRefusalKey }) => (
            <>
              <SectionTitle title={t('gstReports.filing.check')} />
              <RowCard>
                {checks.map((check) => (
                  <CheckRow key={check.report.id} {...check} filters={filters} />
                ))}
              </RowCard>
              <SectionTitle title={t('gstReports.filing.portal')} />
              {portalRefusalKey ? (
                <Notice
                  tone="neutral"
                  icon="information-circle-outline"
                  message={t(portalRefusalKey)}
                />
              ) : (
                <RowCard>
                  {[PORTAL_JSON_ACTION, PORTAL_WORKBOOK_ACTION].map((action) => (
                    <ListRow
                      key={action.labelKey}
                      title={t(action.labelKey)}
                      leading={<IconTile icon={action.icon} size={36} />}
                      onPress={() => sharing.run(action)}
                    />
                  ))}
                </RowCard>
              )}
              <LockLink />
            </>
          )}
        </QueryView>
      </ScrollContent>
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

function CheckRow({
  report,
  totals,
  filters,
}: FilingCheck & { filters: ReportFilters }): ReactNode {
  const t = useTranslate()
  const { label, value } = formatFigure(getColumn(report.headline[0]), totals)
  return (
    <ListRow
      hasChevron
      title={t(`reportTitles.${report.id}.title`)}
      value={value}
      valueColor={totals.problemCount ? 'destructive' : undefined}
      valueDetail={label}
      onPress={() => router.push(buildReportLink(report.id, filters))}
    />
  )
}

function LockLink(): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  if (!usePermission('manage_business')) return null
  return (
    <>
      <SectionTitle title={t('gstReports.filing.afterFiling')} />
      <RowCard>
        <ListRow
          hasChevron
          title={t('gstReports.lock.title')}
          subtitle={formatLockStatus(business)}
          leading={<IconTile icon="lock-closed-outline" size={36} />}
          onPress={() => router.push('/settings/lock-books')}
        />
      </RowCard>
    </>
  )
}
