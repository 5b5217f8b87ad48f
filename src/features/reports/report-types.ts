import type { SQL } from 'drizzle-orm'

import type { IconName } from '@/components/ui/icon'
import type { Item, Party, Store } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { PrintPage } from '@/features/printing/print-page'
import type * as messages from '@/i18n/en'
import type { TranslationKey } from '@/i18n/translate'
import type { PeriodPreset } from '@/lib/date-ranges'
import type { BusinessDate } from '@/lib/dates'
import type { ProgressCallback } from '@/lib/progress'
import type { SharedFile } from '@/platform/file-sharing'
import type { ColorName } from '@/theme/tokens'

import type { ReportScope } from './sources/report-sql'

export type ReportId = keyof typeof messages.reportTitles
export type ColumnKey = keyof typeof messages.reportColumns
export type ReportOption = keyof typeof messages.reports.options

/**
 * Keyed by column. `recordType` and `recordId` name the record that the row opens, `unit` is the
 * unit of its quantities, and `date` is a day or a month (`2027-01`).
 */
export type ReportRow = Record<string, string | number | null>

export interface ColumnFormat {
  /** A `balance` is money that is positive when the party owes it. */
  kind: 'text' | 'date' | 'money' | 'balance' | 'quantity' | 'count' | 'days' | 'percent'
  isSummed?: boolean
  /** Left out of a PDF or workbook in which it is 0 throughout. */
  isOptional?: boolean
  /** A row's details leave out other columns when they are 0. */
  showsZero?: boolean
  getColor?(value: number, row: ReportRow): ColorName | undefined
  /** Of the column's bars in a chart. Defaults to `inflow`. */
  barColor?: ColorName
  /** Turns a stored code into the user's words. */
  formatCode?(code: string): string
  /** Replaces the text that `kind` gives a number. A workbook keeps the number. */
  formatNumber?(value: number): string
  /** Shown in place of NULL. */
  nullKey?: TranslationKey
}

export interface ReportColumn extends ColumnFormat {
  key: string
  label: string
}

export interface ReportParameters extends ReportScope {
  /** The range's last day, or today if that is earlier. Ages and lateness count to it. */
  asOfDate: BusinessDate
  stores: readonly Store[]
  party: Party | null
  item: Item | null
}

/** Where a row's columns go on the phone. A PDF or workbook is a table of all of them. */
export interface RowLayout {
  /** Heads the consecutive rows that share these values in the report's own order. */
  section?: readonly ColumnKey[]
  title: ColumnKey
  subtitle?: readonly ColumnKey[]
  value: ColumnKey
  /** For a value that the report's title and main figure do not explain. */
  showsValueLabel?: boolean
  valueDetail?: ColumnKey
  /** Labelled figures under the row. Defaults to every other column. */
  details?: readonly ColumnKey[]
}

export type ReportChart =
  /** Bars of `column` over the rows' `date`. */
  | { kind: 'trend'; column: ColumnKey }
  /** One bar for the total of each of `columns`. */
  | { kind: 'columnShares'; columns: readonly ColumnKey[] }
  /** A bar in each row, in proportion to its `column`. */
  | { kind: 'rowShares'; column: ColumnKey }

export interface StatementLine {
  column: ColumnKey
  role: 'addition' | 'deduction' | 'subtotal'
  hidesWhenZero?: boolean
  /** The report that explains the figure. */
  reportId?: ReportId
}

export interface ReportSort {
  columnKey: string
  isDescending: boolean
}

export interface ReportRequest {
  report: Report
  parameters: ReportParameters
  sort?: ReportSort | null
}

export interface ShareAction {
  labelKey: TranslationKey
  detailKey: TranslationKey
  icon: IconName
  /** The user must accept any of these before the content is created. */
  listWarnings?(context: ServiceContext, request: ReportRequest): Promise<string[]>
  /** A `PrintPage` is shared as a PDF. */
  createContent(
    context: ServiceContext,
    request: ReportRequest,
    reportProgress: ProgressCallback,
  ): Promise<SharedFile | PrintPage>
}

interface ReportPresentation {
  id: ReportId
  /** Definitions that share an id are the options of one report. The first is the default. */
  option?: ReportOption
  /** The default range. `asOf` shows the position on one day, and `none` the position now. */
  period: PeriodPreset | 'asOf' | 'none'
  /** By default a report opens on the stores that the drawer selects. */
  storeFilter?: 'allStores' | 'none'
  /** An `optional` picker filters on the rows' `partyId` or `itemId`. */
  partyFilter?: 'optional' | 'required'
  itemFilter?: 'optional' | 'required'
  /** A function adds columns that depend on the filters, such as one per store. */
  columns: readonly (ColumnKey | ((parameters: ReportParameters) => ReportColumn[]))[]
  /** The totals shown first, the main one leading. They need not be among `columns`. */
  headline: readonly [ColumnKey, ...ColumnKey[]]
  layout: RowLayout
  chart?: ReportChart
  /** Lays the totals out as a statement. */
  statement?: readonly StatementLine[]
  /** Rows have `missingCostCount` and `estimatedCostCount`. */
  hasCosts?: boolean
  /** Rows carry a running balance, which another order would make meaningless. */
  hasFixedOrder?: boolean
  /** A caveat about the figures, shown on the screen and in shared files. */
  noticeKey?: TranslationKey
  /** Replaces the empty state of a report in which no rows is the good outcome. */
  allClearKey?: TranslationKey
  /**
   * Rows that have no record open this report, or the one in their own `drillDownId`, narrowed to
   * their `date` or `storeId`.
   */
  drillDownId?: ReportId
  /** Offered after PDF and Excel. */
  extraShareActions?: readonly ShareAction[]
  /** An ORDER BY list over the rows' columns. It must leave no ties, or pages could overlap. */
  order: SQL
}

type RowSource =
  | {
      buildQuery(parameters: ReportParameters, context: ServiceContext): SQL | Promise<SQL>
      /**
       * The same rows with only the summed and filtered columns. SQLite computes every column of a
       * grouped subquery, even one that the totals do not read.
       */
      buildSummaryQuery?(parameters: ReportParameters): SQL
    }
  /** For a report computed in TypeScript. Each row also gets its `rowIndex`. */
  | { loadRows(context: ServiceContext, parameters: ReportParameters): Promise<ReportRow[]> }

export type Report = ReportPresentation & RowSource
