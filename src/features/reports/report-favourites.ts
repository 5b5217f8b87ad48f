import { xor } from 'es-toolkit'

import { definePreference } from '@/db/preference'
import type { DeviceContext } from '@/features/businesses/service-context'

import type { ReportId } from './report-types'

const favouriteReports = definePreference<ReportId[]>('favouriteReports', [])

export function listFavouriteIds(context: DeviceContext): Promise<ReportId[]> {
  return favouriteReports.read(context.database)
}

export async function toggleFavourite(context: DeviceContext, id: ReportId): Promise<void> {
  await context.database.runTransaction(async (transaction) =>
    favouriteReports.write(transaction, xor(await favouriteReports.read(transaction), [id])),
  )
  context.notifyChange('data')
}
