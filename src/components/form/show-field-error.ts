import type { AnyFormApi } from '@tanstack/react-form'

import type { TranslationKey } from '@/i18n/translate'

/** Shows a refusal that only a submission can reveal. It stays until the field is edited. */
export function showFieldError(
  form: AnyFormApi,
  fieldName: string,
  messageKey: TranslationKey,
): void {
  form.setFieldMeta(fieldName, (meta) => ({
    ...meta,
    errorMap: { onSubmit: { message: messageKey } },
  }))
}
