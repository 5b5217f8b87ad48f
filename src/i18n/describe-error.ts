import { ApiError } from '@/api/api-error'
import { RuleError } from '@/lib/rule-error'

import { translate, type TranslationKey } from './translate'

const API_MESSAGE_KEYS: Record<string, TranslationKey> = {
  unreachable: 'errors.offline',
  timeout: 'errors.timeout',
  rate_limited: 'errors.rateLimited',
  forbidden: 'errors.forbidden',
  not_found: 'errors.notFound',
}

/** False for a defect, which is worth a crash report. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof RuleError || error instanceof ApiError
}

/** Returns the text for the user. It never contains the error's own message. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return translate(error.messageKey, error.values)
  if (error instanceof ApiError) return translate(API_MESSAGE_KEYS[error.code] ?? 'errors.server')
  return translate('errors.unexpected')
}
