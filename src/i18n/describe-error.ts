import { ApiError } from '@/api/api-error'
import { isStorageFullError } from '@/db/database'
import { RuleError } from '@/lib/rule-error'

import { translate, type TranslationKey } from './translate'

const API_MESSAGE_KEYS: Record<string, TranslationKey> = {
  unreachable: 'errors.offline',
  timeout: 'errors.timeout',
  rate_limited: 'errors.rateLimited',
  forbidden: 'errors.forbidden',
  not_found: 'errors.notFound',
  invalid_code: 'auth.errors.invalidCode',
  mail_failed: 'auth.errors.mailFailed',
  email_unverified: 'auth.errors.emailUnverified',
  invalid_id_token: 'auth.errors.providerFailed',
  already_member: 'staff.errors.alreadyMember',
  invalid_invitation: 'staff.errors.invalidInvitation',
  last_store: 'businesses.errors.lastStore',
}

/** False for a defect, which is worth a crash report. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof RuleError || error instanceof ApiError
}

/** Returns the text for the user. It never contains the error's own message. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return translate(error.messageKey, error.values)
  if (error instanceof ApiError) return translate(API_MESSAGE_KEYS[error.code] ?? 'errors.server')
  return translate(isStorageFullError(error) ? 'errors.storageFull' : 'errors.unexpected')
}
