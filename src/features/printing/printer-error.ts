import { RuleError } from '@/lib/rule-error'

export type PrinterProblem = 'noPrinter' | 'permissionDenied' | 'bluetoothOff' | 'unreachable'

/** A failure of Bluetooth printing that the user can correct. */
export class PrinterError extends RuleError {
  constructor(readonly problem: PrinterProblem) {
    super(`printing.problem.${problem}.message`)
  }
}
