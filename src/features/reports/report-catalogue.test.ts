import { sql, type SQL } from 'drizzle-orm'
import { beforeAll, describe, expect, test } from 'vitest'

import { createTestInvoice } from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'
import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { buildTestRequest, runReport } from '@dev/testing/report-runner'
import { createTestContext, type TestContext } from '@dev/testing/test-context'

import { REPORTS } from './report-catalogue'
import { listColumns } from './report-format'
import { listReportPage, loadReportSummary } from './report-repository'
import { arrangeRowColumns } from './row-columns'

/** The tables that grow with every bill, and the aliases that the row sources give them. */
const HISTORY_SCAN =
  /^SCAN (documents|document_lines|payments|ledger_entries|allocations|applied_allocations|stock_movements|expenses|entry|challan|closing|cause)\b(?!.*open_ledger_entries)|^SCAN (line|payment|movement) USING/

let ledger: ReportLedger
let emptyContext: TestContext
beforeAll(async () => {
  ledger = await createReportLedger()
  // GSTR-1 lists a large inter-state sale and its return in sections of their own.
  const largeSale = { item: ledger.kettle, quantityMilli: 100_000, placeOfSupply: '24' }
  const invoice = await createTestInvoice(ledger.main, largeSale)
  await createLinkedDocument(ledger.main, invoice, 'sales_return')
  // By then a customer has been inactive for the longest option.
  ledger.main.setDate('2027-03-01')
  emptyContext = await createTestContext()
})

describe.each(REPORTS)('$id $option', ({ id, option, partyFilter, itemFilter }) => {
  function buildRequest() {
    const party = partyFilter === 'required' ? ledger.sharma : null
    const item = itemFilter === 'required' ? ledger.kettle : null
    return buildTestRequest(ledger.main, id, { option, party, item })
  }

  test('its rows have every column that the screen, the pickers and the exports read', async () => {
    const request = await buildRequest()
    const columns = [...listColumns(request), ...Object.values(arrangeRowColumns(request)).flat()]
    const keys = [...request.report.headline, ...columns.flatMap((column) => column?.key ?? [])]
    if (partyFilter === 'optional') keys.push('partyId')
    if (itemFilter === 'optional') keys.push('itemId')

    const { rows } = await listReportPage(ledger.main, request, null)

    expect(Object.keys(rows[0]!)).toEqual(expect.arrayContaining(keys))
  })

  test('it has no rows in a new business', async () => {
    expect((await runReport(emptyContext, id, { option })).rows).toEqual([])
  })

  test('it scans no table that grows with the history', async () => {
    const { database } = ledger.main
    const steps: string[] = []
    async function selectRows(query: SQL) {
      const plan = await database.selectRows<{ detail: string }>(sql`EXPLAIN QUERY PLAN ${query}`)
      steps.push(...plan.map((step) => step.detail))
      return database.selectRows(query)
    }
    const context = {
      ...ledger.main,
      reportDatabase: Object.assign(Object.create(database), { selectRows }),
    }

    await listReportPage(context, await buildRequest(), null)
    await loadReportSummary(context, await buildRequest())

    expect(steps.filter((step) => HISTORY_SCAN.test(step))).toEqual([])
  })
})
