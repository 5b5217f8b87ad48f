import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { Column, Row } from '@/components/layout/flex'
import { Sheet } from '@/components/overlay/sheet'
import { SheetRows } from '@/components/overlay/sheet-rows'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useServices } from '@/hooks/use-services'
import { describeError } from '@/i18n/describe-error'
import { useTranslate } from '@/i18n/use-translate'
import type { BluetoothPrinter } from '@/platform/thermal-printer'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { PrinterError } from '../printer-error'

interface PrinterPickerSheetProps {
  onSelect(printer: BluetoothPrinter): void
  onClose(): void
}

export function PrinterPickerSheet({ onSelect, onClose }: PrinterPickerSheetProps): ReactNode {
  const t = useTranslate()
  const colors = useColors()
  const { thermalPrinter, links } = useServices()
  const search = useQuery({
    queryKey: ['bluetoothPrinters'],
    queryFn: () => thermalPrinter.listPrinters(),
  })

  function renderResults(): ReactNode {
    if (search.isPending || search.isFetching) {
      return (
        <Column align="center" gap="md" style={{ padding: spacing.xxl }}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="mutedForeground">{t('printing.printers.searching')}</Text>
        </Column>
      )
    }
    if (search.isError) {
      const isDenied =
        search.error instanceof PrinterError && search.error.problem === 'permissionDenied'
      const settingsAction = { label: t('common.openSettings'), onPress: links.openAppSettings }
      return (
        <Notice
          message={describeError(search.error)}
          action={isDenied ? settingsAction : undefined}
        />
      )
    }
    if (search.data.length === 0) return <Notice message={t('printing.printers.noneFound')} />
    return (
      <SheetRows>
        {search.data.map((printer) => (
          <ListRow
            key={printer.address}
            title={printer.name}
            subtitle={printer.address}
            leading={<IconTile icon="bluetooth" />}
            onPress={() => {
              onClose()
              onSelect(printer)
            }}
          />
        ))}
      </SheetRows>
    )
  }

  return (
    <Sheet title={t('printing.printers.choose')} onClose={onClose}>
      {renderResults()}
      <Row align="stretch">
        {thermalPrinter.openPairingSettings && (
          <Button
            grow={1}
            variant="secondary"
            label={t('printing.printers.pair')}
            onPress={thermalPrinter.openPairingSettings}
          />
        )}
        <Button
          grow={1}
          variant="secondary"
          label={t('printing.printers.searchAgain')}
          isDisabled={search.isFetching}
          onPress={search.refetch}
        />
      </Row>
    </Sheet>
  )
}
