import type { WorkspaceContext } from '@/features/businesses/workspace'

import type { SeriesSettings, SeriesValues } from './series-form'

/** Needs a connection, because only the server knows every prefix that the business has used. */
export async function updateSeries(
  context: WorkspaceContext,
  series: SeriesSettings,
  { prefix, startNumber }: SeriesValues,
): Promise<void> {
  await context.api.request('patch', '/businesses/{business_id}/number-series/{series_id}', {
    path: { business_id: context.businessId, series_id: series.id },
    body: {
      ...(prefix !== series.prefix && { prefix }),
      ...(startNumber !== series.startNumber && { startNumber }),
    },
  })
  await context.syncNow()
}
