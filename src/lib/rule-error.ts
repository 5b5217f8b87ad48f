import type { TranslationKey, TranslationValues } from '@/i18n/translate'

/** An action that a business rule refuses. The user sees the translation of `messageKey`. */
export class RuleError extends Error {
  override name = 'RuleError'

  constructor(
    readonly messageKey: TranslationKey,
    readonly values: TranslationValues = {},
  ) {
    super(messageKey)
  }
}
