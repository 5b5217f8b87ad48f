import { useState, type ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { ChoiceField } from '@/components/form/choice-field'
import { SwitchField } from '@/components/form/switch-field'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Card, Divider, RowCard } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { PAPER_WIDTHS_MM, updatePrinterSettings, type PrinterSettings } from '../printer-settings'
import { PrinterPickerSheet } from './printer-picker-sheet'
import { useReceiptPrinting } from './receipt-printing'
import { usePrinterSettings } from './use-printer-settings'

export function PrintersScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const query = usePrinterSettings()
  const { showError } = useFeedback()
  const testPrint = useAction(useReceiptPrinting().printTestReceipt)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)

  function saveChanges(changes: Partial<PrinterSettings>): void {
    updatePrinterSettings(context, changes).catch(showError)
  }

  function renderSettings({ printer, paperWidthMm, printsAfterSale }: PrinterSettings): ReactNode {
    if (!printer) {
      return (
        <EmptyState
          icon="print-outline"
          title={t('printing.problem.noPrinter.title')}
          message={t('printing.problem.noPrinter.message')}
          action={{ label: t('printing.printers.choose'), icon: 'bluetooth', onPress: openPicker }}
        />
      )
    }
    return (
      <>
        <ScrollContent>
          <RowCard>
            <ListRow
              title={printer.name}
              subtitle={t('printing.printers.bluetoothPrinter')}
              leading={<IconTile icon="print-outline" />}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="destructive"
                  label={t('printing.printers.remove')}
                  onPress={() => saveChanges({ printer: null, printsAfterSale: false })}
                />
              }
            />
          </RowCard>
          <Card>
            <ChoiceField
              label={t('printing.printers.paperWidth')}
              options={PAPER_WIDTHS_MM.map((width) => ({
                value: width,
                label: t('printing.printers.millimetres', { width }),
              }))}
              value={paperWidthMm}
              onChange={(width) => saveChanges({ paperWidthMm: width })}
            />
            <Divider />
            <SwitchField
              label={t('printing.printers.printsAfterSale')}
              value={printsAfterSale}
              onChange={(isOn) => saveChanges({ printsAfterSale: isOn })}
            />
          </Card>
        </ScrollContent>
        <Footer>
          <Button
            grow={1}
            variant="secondary"
            label={t('printing.printers.change')}
            onPress={openPicker}
          />
          <Button
            grow={1}
            icon="print-outline"
            label={t('printing.printers.testPrint')}
            isBusy={testPrint.isRunning}
            onPress={testPrint.run}
          />
        </Footer>
      </>
    )
  }

  return (
    <Screen title={t('printing.printers.title')}>
      <QueryView query={query}>{renderSettings}</QueryView>
      {isPickerOpen && (
        <PrinterPickerSheet
          onSelect={(printer) => saveChanges({ printer })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  )
}
