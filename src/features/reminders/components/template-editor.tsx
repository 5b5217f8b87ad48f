import { useRef, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useFieldBinding } from '@/components/form/bound-fields'
import { TextField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip, ChipRow } from '@/components/ui/chip'
import { SectionTitle } from '@/components/ui/section-title'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { i18n, type Language } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { getFiscalYear } from '@/lib/dates'

import {
  formatPlaceholder,
  getDefaultTemplate,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
} from '../message-template'
import { buildReminderMessage } from '../reminder-message'
import { MessagePreview } from './message-preview'

const EXAMPLE_AMOUNT_PAISE = 420_000

/** Edits the template in the enclosing `form.AppField`. */
export function TemplateEditor({ language }: { language: Language }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { business } = useWorkspace()
  const { value: template, onChange, ...binding } = useFieldBinding<string>()
  const cursorIndexRef = useRef(template.length)
  const defaultTemplate = getDefaultTemplate(language)
  const example = buildReminderMessage({
    language,
    template,
    business,
    partyName: i18n.getFixedT(language)('reminders.settings.exampleName'),
    due: {
      amountPaise: EXAMPLE_AMOUNT_PAISE,
      dueDate: today,
      billNumbers: [`INV/${getFiscalYear(today)}/0142`],
      totalBalancePaise: null,
    },
  })

  function insertPlaceholder(name: PlaceholderName): void {
    const placeholder = formatPlaceholder(name)
    const index = cursorIndexRef.current
    onChange(template.slice(0, index) + placeholder + template.slice(index))
    cursorIndexRef.current = index + placeholder.length
  }

  return (
    <Card>
      <TextField
        {...binding}
        kind="multiline"
        label={t(`reminders.settings.template.${language}`)}
        style={styles.input}
        value={template}
        onChangeText={onChange}
        onSelectionChange={(event) => (cursorIndexRef.current = event.nativeEvent.selection.end)}
      />
      <ChipRow wraps>
        {PLACEHOLDER_NAMES.map((name) => (
          <Chip
            key={name}
            icon="add"
            label={t(`reminders.settings.placeholders.${name}`)}
            onPress={() => insertPlaceholder(name)}
          />
        ))}
      </ChipRow>
      <SectionTitle title={t('reminders.settings.example')} />
      <MessagePreview message={example} />
      {template !== defaultTemplate && (
        <Button
          variant="plain"
          label={t('reminders.settings.reset')}
          onPress={() => onChange(defaultTemplate)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ input: { minHeight: 112 } })
