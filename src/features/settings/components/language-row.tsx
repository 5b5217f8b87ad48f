import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { OptionSheet } from '@/components/overlay/option-sheet'
import { IconTile } from '@/components/ui/icon-tile'
import type { Option } from '@/components/ui/option'
import { LANGUAGE_OPTIONS } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'

import type { DeviceSettings } from '../device-settings'
import { useDeviceSettings } from './use-device-settings'

export function LanguageRow(): ReactNode {
  const t = useTranslate()
  const [settings, updateSettings] = useDeviceSettings()
  const [isOpen, setIsOpen] = useState(false)
  const options: Option<DeviceSettings['language']>[] = [
    { value: 'system', label: t('settings.language.system') },
    ...LANGUAGE_OPTIONS,
  ]
  return (
    <>
      <ListRow
        title={t('settings.language.title')}
        subtitle={options.find(({ value }) => value === settings.language)?.label}
        leading={<IconTile icon="language-outline" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={options}
          value={settings.language}
          onSelect={(language) => updateSettings({ language })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
