import { noop } from 'es-toolkit'
import type { ReactElement, ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Icon } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import type { Option } from '@/components/ui/option'

import { PickerList, PickerSheet } from './picker-sheet'
import { Sheet } from './sheet'
import { SheetRows } from './sheet-rows'

const MAX_OPTIONS_WITHOUT_SEARCH = 12

interface OptionSheetProps<Value> {
  title: string
  options: readonly Option<Value>[]
  value?: Value
  /** Called after `onClose`. */
  onSelect(value: Value): void
  onClose(): void
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        isChecked={isSelected}
        title={option.label}
        subtitle={option.detail}
        leading={option.icon && <IconTile icon={option.icon} />}
        trailing={isSelected && <Icon name="checkmark" color="primary" />}
        onPress={() => {
          onClose()
          onSelect(option.value)
        }}
      />
    )
  }

  function renderResults(searchText: string): ReactNode {
    const data = options.filter((option) =>
      `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(searchText.toLowerCase()),
    )
    return (
      <PickerList
        query={{ data, error: null, refetch: noop }}
        getKey={(option) => String(option.value)}
        renderRow={renderOption}
      />
    )
  }

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return <PickerSheet title={title} onClose={onClose} renderResults={renderResults} />
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetRows>{options.map(renderOption)}</SheetRows>
    </Sheet>
  )
}
