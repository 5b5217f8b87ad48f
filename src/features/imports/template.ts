import { omit } from 'es-toolkit'

import { translate } from '@/i18n/translate'
import { createStreamedWorkbookFile } from '@/lib/streamed-workbook'
import type { SharedFile } from '@/platform/file-sharing'

import { createWorkbookColumn, listColumns } from './columns'
import type { ImportKind } from './import-table'
import { ITEM_COLUMNS } from './item-columns'
import { PARTY_COLUMNS } from './party-columns'

const TEMPLATE_COLUMNS = {
  items: omit(ITEM_COLUMNS, ['id']),
  parties: omit(PARTY_COLUMNS, ['id', 'balance', 'balanceSide']),
}

export function createTemplateFile(kind: ImportKind): Promise<SharedFile> {
  const columns = listColumns(TEMPLATE_COLUMNS[kind]).map(([, column]) =>
    createWorkbookColumn(column),
  )
  const sheet = { name: translate(`exports.sheets.${kind}`), columns, rowBatches: [] }
  return createStreamedWorkbookFile(translate(`imports.${kind}.templateName`), [sheet])
}
