import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { SectionTitle } from '@/components/ui/section-title'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { buildReportLink } from '@/features/reports/report-links'
import type { ReportFilters } from '@/features/reports/report-parameters'
import type { ReportId, ShareAction } from '@/features/reports/report-types'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { PORTAL_SHARE_ACTIONS, type PortalRefusal } from '../exports/portal-actions'
import type { FilingSummary } from '../filing-summary'
import { formatLockStatus } from './lock-status'

interface CheckStepProps {
  summary: FilingSummary
  filters: ReportFilters
}

export function CheckStep({ summary, filters }: CheckStepProps): ReactNode {
  const t = useTranslate()
  const { problemCount, taxableSalesPaise, cashTaxPaise } = summary
  const hasProblems = problemCount > 0
  const openReport = (id: ReportId): void => router.push(buildReportLink(id, filters))
  return (
    <>
      <SectionTitle title={t('gstReports.filing.check')} />
      <RowCard>
        <ListRow
          hasChevron
          title={t('reportTitles.gst-data-errors.title')}
          subtitle={
            hasProblems
              ? t('gstReports.filing.problems', { count: problemCount })
              : t('gstReports.nothingToFix')
          }
          leading={
            <IconTile
              icon={hasProblems ? 'alert-circle-outline' : 'checkmark-circle-outline'}
              tone={hasProblems ? 'destructive' : 'inflow'}
              size={36}
            />
          }
          onPress={() => openReport('gst-data-errors')}
        />
        <ListRow
          hasChevron
          title={t('reportTitles.gstr1-summary.title')}
          subtitle={t('gstReports.filing.sales', { amount: formatMoneyShort(taxableSalesPaise) })}
          leading={<IconTile icon="document-text-outline" tone="tax" size={36} />}
          onPress={() => openReport('gstr1-summary')}
        />
        <ListRow
          hasChevron
          title={t('reportTitles.gstr3b-summary.title')}
          subtitle={t('gstReports.filing.tax', { amount: formatMoneyShort(cashTaxPaise) })}
          leading={<IconTile icon="wallet-outline" tone="tax" size={36} />}
          onPress={() => openReport('gstr3b-summary')}
        />
      </RowCard>
    </>
  )
}

interface PortalStepProps {
  refusal: PortalRefusal | null
  onShare(action: ShareAction): unknown
}

export function PortalStep({ refusal, onShare }: PortalStepProps): ReactNode {
  const t = useTranslate()
  const canAddGstin = usePermission('manage_business') && refusal === 'noGstin'
  const addGstinAction = {
    label: t('gstReports.filing.addGstin'),
    onPress: () => router.push('/settings/business'),
  }
  return (
    <>
      <SectionTitle title={t('gstReports.filing.portal')} />
      {refusal ? (
        <Notice
          tone="neutral"
          icon="information-circle-outline"
          message={t(`gstReports.errors.${refusal}`)}
          action={canAddGstin ? addGstinAction : undefined}
        />
      ) : (
        <RowCard>
          {PORTAL_SHARE_ACTIONS.map((action) => (
            <ListRow
              key={action.labelKey}
              title={t(action.labelKey)}
              subtitle={t(action.detailKey)}
              leading={<IconTile icon={action.icon} size={36} />}
              onPress={() => onShare(action)}
            />
          ))}
        </RowCard>
      )}
    </>
  )
}

export function LockStep(): ReactNode {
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
