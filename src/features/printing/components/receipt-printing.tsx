import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react'

import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useRequiredContext } from '@/hooks/use-required-context'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import type { PrintModel } from '../models/print-model'
import { PrinterError, type PrinterProblem } from '../printer-error'
import { printerSettings } from '../printer-settings'
import { PrinterProblemSheet } from './printer-problem-sheet'
import { useRasterizer } from './use-rasterizer'
import { encodeReceipt } from '../receipt/receipt-encoder'
import { buildReceiptRows, buildTestRows } from '../receipt/receipt-rows'

/** A printer problem opens a sheet with the alternatives, and does not reject. */
interface ReceiptPrinting {
  printReceipt(model: PrintModel): Promise<void>
  printTestReceipt(): Promise<void>
}

interface FailedJob {
  problem: PrinterProblem
  model: PrintModel | null
}

const ReceiptPrintingContext = createContext<ReceiptPrinting | null>(null)

export function useReceiptPrinting(): ReceiptPrinting {
  return useRequiredContext(ReceiptPrintingContext, 'ReceiptPrintingContext')
}

/** Wraps the navigator, so a job finishes or reports its failure after the next sale has begun. */
export function ReceiptPrintingProvider({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate()
  const { database } = useServiceContext()
  const { business } = useWorkspace()
  const { thermalPrinter } = useServices()
  const { showSuccess } = useFeedback()
  const { rasterizeRows, rasterViews } = useRasterizer()
  const [failedJob, setFailedJob] = useState<FailedJob | null>(null)

  /** A null `model` prints the test receipt. */
  async function runJob(model: PrintModel | null): Promise<void> {
    try {
      const { printer, paperWidthMm } = await printerSettings.read(database)
      if (!printer) throw new PrinterError('noPrinter')
      const rows = model ? buildReceiptRows(model) : buildTestRows(business.name, paperWidthMm)
      const bytes = await encodeReceipt(rows, paperWidthMm, rasterizeRows)
      await thermalPrinter.printBytes(printer.address, bytes)
      setFailedJob(null)
      showSuccess(t('printing.sent'))
    } catch (error) {
      if (!(error instanceof PrinterError)) throw error
      setFailedJob({ problem: error.problem, model })
    }
  }

  return (
    <ReceiptPrintingContext value={{ printReceipt: runJob, printTestReceipt: () => runJob(null) }}>
      {children}
      {rasterViews}
      {failedJob && (
        <PrinterProblemSheet
          {...failedJob}
          onRetry={() => runJob(failedJob.model)}
          onClose={() => setFailedJob(null)}
        />
      )}
    </ReceiptPrintingContext>
  )
}
