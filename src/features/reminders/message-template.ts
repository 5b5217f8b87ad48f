import { difference } from 'es-toolkit'
import type { z } from 'zod'

import { i18n, type Language } from '@/i18n/translate'
import { longTextSchema, rejectField } from '@/lib/field-schemas'

export const PLACEHOLDER_NAMES = ['name', 'amount', 'date', 'bills', 'shop'] as const
export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number]

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g
const KNOWN_PLACEHOLDERS = PLACEHOLDER_NAMES.map(formatPlaceholder)
const REQUIRED_PLACEHOLDERS = [formatPlaceholder('amount'), formatPlaceholder('date')]

export function formatPlaceholder(name: PlaceholderName): string {
  return `{${name}}`
}

export function getDefaultTemplate(language: Language): string {
  return i18n.getFixedT(language)('reminders.message.template')
}

/** An unknown placeholder, or one inside a value, stays as it is written. */
export function fillTemplate(template: string, values: Record<PlaceholderName, string>): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: PlaceholderName) =>
    KNOWN_PLACEHOLDERS.includes(placeholder) ? values[name] : placeholder,
  )
}

export const templateSchema: z.ZodType<string, string> = longTextSchema.transform(
  (template, context) => {
    const placeholders: string[] = template.match(PLACEHOLDER_PATTERN) ?? []
    const [unknown] = difference(placeholders, KNOWN_PLACEHOLDERS)
    if (unknown) {
      return rejectField(context, 'reminders.errors.unknownPlaceholder', { placeholder: unknown })
    }
    const [missing] = difference(REQUIRED_PLACEHOLDERS, placeholders)
    if (missing) {
      return rejectField(context, 'reminders.errors.missingPlaceholder', { placeholder: missing })
    }
    return template
  },
)
