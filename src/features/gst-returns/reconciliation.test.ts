import { test } from 'vitest'

import type { ColumnKey, ReportId, ReportRow } from '@/features/reports/report-types'
import { createRandomGstLedger } from '@dev/testing/random-gst-ledger'
import {
  describeRandomLedgers,
  expectEqualTotals,
  REGULAR_SCENARIOS,
  sumColumn,
} from '@dev/testing/reconciliation'

describeRandomLedgers(
  ({ getLedger, getTotal, listRows }) => {
    async function sumWhere(
      id: ReportId,
      column: ColumnKey,
      isIncluded: (row: ReportRow) => boolean,
    ) {
      return sumColumn((await listRows(id)).filter(isIncluded), column)
    }
    const sumSections = (...sections: unknown[]) =>
      sumWhere('gstr1-summary', 'taxablePaise', (row) => sections.includes(row.returnSection))
    const isNonGstBill = (row: ReportRow) => row.untaxedKind === 'non_gst_bill'

    async function listGstDocuments(id: ReportId) {
      const ids = (await listRows(id)).map((row) => row.recordId)
      return getLedger().documents.filter((document) => document.isGst && ids.includes(document.id))
    }

    test('gstr1-summary and the non-GST bills add up to net sales', async () => {
      expectEqualTotals(
        (await getTotal('gstr1-summary', 'taxablePaise')) +
          (await sumWhere('untaxed-sales', 'netPaise', isNonGstBill)),
        await getTotal('profit-and-loss', 'netSalesPaise'),
      )
    })

    test.each([
      ['gstr1-b2b', 'b2b'],
      ['gstr1-b2c-large', 'b2cl'],
      ['gstr1-b2c-small', 'b2cs'],
    ] as const)('%s equals its row of gstr1-summary', async (id, section) => {
      expectEqualTotals(await getTotal(id, 'taxablePaise'), await sumSections(section))
    })

    test('the 0% rows of untaxed-sales equal the nil row of gstr1-summary', async () => {
      expectEqualTotals(
        await sumWhere('untaxed-sales', 'netPaise', (row) => !isNonGstBill(row)),
        await sumSections('nil'),
      )
    })

    test('gstr1-credit-notes and the netted notes add up to sales-returns-register', async () => {
      const unlistedInvoicePaise =
        (await getTotal('sales-register', 'taxablePaise')) - (await sumSections('b2b', 'b2cl'))
      const nettedNotePaise =
        unlistedInvoicePaise -
        (await getTotal('gstr1-b2c-small', 'taxablePaise')) -
        (await getTotal('untaxed-sales', 'netPaise'))

      expectEqualTotals(
        await getTotal('gstr1-credit-notes', 'taxablePaise'),
        (await getTotal('sales-returns-register', 'taxablePaise')) - nettedNotePaise,
      )
    })

    test.each(['taxablePaise', 'igstPaise', 'cgstPaise', 'sgstPaise'] as const)(
      'hsn-summary equals gstr1-summary in %s',
      async (column) => {
        expectEqualTotals(
          await getTotal('hsn-summary', column),
          await getTotal('gstr1-summary', column),
        )
      },
    )

    test('documents-issued counts the GST invoices of sales-register', async () => {
      const runs = await listRows('documents-issued')

      expectEqualTotals(
        sumColumn(runs, 'issuedCount', ['invoice']) -
          sumColumn(runs, 'cancelledCount', ['invoice']),
        (await listGstDocuments('sales-register')).length,
      )
    })

    test('documents-issued counts the GST sales documents of cancelled-documents', async () => {
      const types = ['invoice', 'sales_return', 'credit_note', 'delivery_challan']
      const documents = await listGstDocuments('cancelled-documents')

      expectEqualTotals(
        await getTotal('documents-issued', 'cancelledCount'),
        documents.filter(({ type }) => types.includes(type)).length,
      )
    })

    test('gstr3b-summary has the output tax of gstr1-summary', async () => {
      expectEqualTotals(
        await getTotal('gstr3b-summary', 'outputTaxPaise'),
        sumColumn(await listRows('gstr1-summary'), 'taxPaise'),
      )
    })

    test.each([
      ['input-tax-register', 'inputCreditPaise'],
      ['gst-by-rate', 'inputCreditPaise'],
      ['gst-by-rate', 'outputTaxPaise'],
    ] as const)('%s equals gstr3b-summary in %s', async (id, column) => {
      expectEqualTotals(await getTotal(id, column), await getTotal('gstr3b-summary', column))
    })

    test('the statement of gstr3b-summary adds up', async () => {
      const getLine = (column: ColumnKey) => getTotal('gstr3b-summary', column)

      expectEqualTotals(
        (await getLine('outputTaxPaise')) - (await getLine('inputCreditPaise')),
        (await getLine('cashTaxPaise')) - (await getLine('remainingCreditPaise')),
      )
    })

    test('input-tax-register has the GST of the purchase, return and expense registers', async () => {
      expectEqualTotals(
        sumColumn(await listRows('input-tax-register'), 'taxPaise'),
        (await getTotal('purchase-register', 'taxPaise')) -
          (await getTotal('purchase-returns-register', 'taxPaise')) +
          (await getTotal('expense-register', 'taxPaise')),
      )
    })

    test('gst-data-errors explains the Missing rows of hsn-summary', async () => {
      const problems: unknown[] = ['missingHsn', 'chargeWithoutHsn']

      expectEqualTotals(
        await sumWhere('gst-data-errors', 'taxablePaise', (row) =>
          problems.includes(row.filingProblem),
        ),
        await sumWhere('hsn-summary', 'taxablePaise', (row) => row.hsnSac === null),
      )
    })
  },
  REGULAR_SCENARIOS,
  createRandomGstLedger,
)
