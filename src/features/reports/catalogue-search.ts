import { uniqBy } from 'es-toolkit'

import { translate } from '@/i18n/translate'

import { REPORT_GROUPS, type ReportGroup } from './report-catalogue'
import type { ReportId } from './report-types'

export interface CatalogueEntry {
  id: ReportId
  group: ReportGroup
  /** True for the copy of a favourite at the top of the list. */
  isPinned?: boolean
}

const ENTRIES: readonly CatalogueEntry[] = REPORT_GROUPS.flatMap((group) =>
  uniqBy(group.reports, ({ id }) => id).map(({ id }) => ({ id, group })),
)

/** Ignores case and hyphens, so that `gstr1` matches `GSTR-1`. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/-/g, '')
}

/** True when each word of `searchText` is in one of `texts`. */
export function matchesSearch(texts: readonly string[], searchText: string): boolean {
  const text = normalizeText(texts.join(' '))
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word))
}

/** The id is searched too, because it is the accountant's name for the report. */
function listSearchTexts(id: ReportId): string[] {
  return [translate(`reportTitles.${id}.title`), translate(`reportTitles.${id}.question`), id]
}

/** Favourites are repeated at the top, unless the list is filtered. */
export function listCatalogueEntries(
  favouriteIds: readonly ReportId[],
  groupId: ReportGroup['id'] | null,
  searchText: string,
): CatalogueEntry[] {
  if (groupId === null && searchText === '') {
    const favourites = ENTRIES.filter(({ id }) => favouriteIds.includes(id))
    return [...favourites.map((entry) => ({ ...entry, isPinned: true })), ...ENTRIES]
  }
  return ENTRIES.filter(
    ({ id, group }) =>
      (groupId === null || groupId === group.id) && matchesSearch(listSearchTexts(id), searchText),
  )
}
