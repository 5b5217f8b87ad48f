import type { Business } from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { ReportRequest, ShareAction } from '@/features/reports/report-types'
import type { ReportScope } from '@/features/reports/sources/report-sql'
import { requireRecord } from '@/features/sync/record-repository'
import { buildFileName } from '@/lib/file-names'
import { RuleError } from '@/lib/rule-error'
import { createWorkbookFile } from '@/lib/workbook'

import { coversWholeBusiness } from '../business-stores'
import { loadGstr1, type Gstr1 } from '../gstr1'
import { isReturnPeriod } from '../return-periods'
import { listExportWarnings } from './export-warnings'
import { formatFilingPeriod, serializeGstr1 } from './portal-json'
import { buildPortalSheets } from './portal-workbook'

export type PortalRefusal = 'notRegular' | 'noGstin' | 'allStores' | 'wholePeriod'

/** Why `scope` cannot be filed as a GSTR-1, or null if it can. */
export async function findPortalRefusal(
  context: ServiceContext,
  business: Business,
  scope: ReportScope,
): Promise<PortalRefusal | null> {
  if (business.registrationType !== 'regular') return 'notRegular'
  if (business.gstin === null) return 'noGstin'
  if (!(await coversWholeBusiness(context, scope.storeIds))) return 'allStores'
  return isReturnPeriod(scope.range) ? null : 'wholePeriod'
}

/** Returns the business's GSTIN, or throws the reason why `scope` cannot be filed. */
async function requireFilingGstin(context: ServiceContext, scope: ReportScope): Promise<string> {
  requirePermission(context.membership, 'view_reports')
  const business = await requireRecord(context.database, 'business', context.businessId)
  const refusal = await findPortalRefusal(context, business, scope)
  if (refusal) throw new RuleError(`gstReports.errors.${refusal}`)
  return business.gstin!
}

/** Refuses first, so that nobody accepts warnings about a file that cannot be made. */
async function listPortalWarnings(
  context: ServiceContext,
  request: ReportRequest,
): Promise<string[]> {
  await requireFilingGstin(context, request.parameters)
  return listExportWarnings(context, request)
}

async function loadPortalReturn(
  context: ServiceContext,
  scope: ReportScope,
): Promise<{ title: string; gstin: string; gstr1: Gstr1 }> {
  const gstin = await requireFilingGstin(context, scope)
  // The transaction keeps a sync from changing the books between one section and the next.
  const gstr1 = await context.database.runTransaction((transaction) =>
    loadGstr1(transaction, scope),
  )
  return { title: `GSTR1 ${gstin} ${formatFilingPeriod(gstr1)}`, gstin, gstr1 }
}

export const PORTAL_JSON_ACTION: ShareAction = {
  labelKey: 'gstReports.share.portalJson',
  detailKey: 'gstReports.share.portalJsonDetail',
  icon: 'cloud-upload-outline',
  listWarnings: listPortalWarnings,
  async createContent(context, { parameters }) {
    const { title, gstin, gstr1 } = await loadPortalReturn(context, parameters)
    return {
      fileName: buildFileName(title, 'json'),
      mimeType: 'application/json',
      bytes: new TextEncoder().encode(serializeGstr1(gstin, gstr1)),
    }
  },
}

export const PORTAL_WORKBOOK_ACTION: ShareAction = {
  labelKey: 'gstReports.share.portalWorkbook',
  detailKey: 'gstReports.share.portalWorkbookDetail',
  icon: 'grid-outline',
  listWarnings: listPortalWarnings,
  async createContent(context, { parameters }) {
    const { title, gstin, gstr1 } = await loadPortalReturn(context, parameters)
    return createWorkbookFile(title, buildPortalSheets(gstin, gstr1))
  },
}

export const PORTAL_SHARE_ACTIONS = [PORTAL_JSON_ACTION, PORTAL_WORKBOOK_ACTION]
