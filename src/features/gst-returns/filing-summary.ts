import type { ServiceContext } from '@/features/businesses/service-context'
import { loadReportSummary } from '@/features/reports/report-repository'
import type { Report, ReportParameters, ReportRow } from '@/features/reports/report-types'
import { requireRecord } from '@/features/sync/record-repository'
import type { TranslationKey } from '@/i18n/translate'

import { gstDataErrors } from './definitions/filing-reports'
import { gstr1Summary } from './definitions/gstr1-reports'
import { gstr3bSummary } from './definitions/tax-reports'
import { findPortalRefusal } from './exports/portal-actions'

export interface FilingCheck {
  report: Report
  totals: ReportRow
}

export interface FilingSummary {
  /** The reports to read before filing. */
  checks: FilingCheck[]
  portalRefusalKey: TranslationKey | null
}

export async function loadFilingSummary(
  context: ServiceContext,
  parameters: ReportParameters,
): Promise<FilingSummary> {
  const business = await requireRecord(context.database, 'business', context.businessId)
  const checks = [gstDataErrors, gstr1Summary, gstr3bSummary].map(async (report) => {
    const { totals } = await loadReportSummary(context, { report, parameters })
    return { report, totals }
  })
  return {
    checks: await Promise.all(checks),
    portalRefusalKey: await findPortalRefusal(context, business, parameters),
  }
}
