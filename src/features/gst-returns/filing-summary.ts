import type { ServiceContext } from '@/features/businesses/service-context'
import { loadReportSummary } from '@/features/reports/report-repository'
import type { ColumnKey, Report, ReportParameters } from '@/features/reports/report-types'
import { requireRecord } from '@/features/sync/record-repository'

import { gstDataErrors } from './definitions/filing-reports'
import { gstr1Summary } from './definitions/gstr1-reports'
import { gstr3bSummary } from './definitions/tax-reports'
import { findPortalRefusal, type PortalRefusal } from './exports/portal-actions'

export interface FilingSummary {
  problemCount: number
  taxableSalesPaise: number
  cashTaxPaise: number
  portalRefusal: PortalRefusal | null
}

export async function loadFilingSummary(
  context: ServiceContext,
  parameters: ReportParameters,
): Promise<FilingSummary> {
  async function loadTotal(report: Report, key: ColumnKey): Promise<number> {
    const { totals } = await loadReportSummary(context, { report, parameters })
    return Number(totals[key])
  }

  const business = await requireRecord(context.database, 'business', context.businessId)
  return {
    problemCount: await loadTotal(gstDataErrors, 'problemCount'),
    taxableSalesPaise: await loadTotal(gstr1Summary, 'taxablePaise'),
    cashTaxPaise: await loadTotal(gstr3bSummary, 'cashTaxPaise'),
    portalRefusal: await findPortalRefusal(context, business, parameters),
  }
}
