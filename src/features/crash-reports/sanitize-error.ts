const MAX_CAUSE_DEPTH = 5
const ERROR_NAME = /^\w*(Error|Exception)$/
/** As in `ERR_NETWORK` and `SQLITE_FULL`. No digits, so no GSTIN or document number matches. */
const ERROR_CODE = /^[A-Z]+(_[A-Z]+)+$/
const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/

/** Fixed phrases of SQLite and the JavaScript engine. Nothing else of a message is reported. */
const KNOWN_PHRASES = [
  'UNIQUE constraint failed',
  'NOT NULL constraint failed',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'no such column',
  'no such table',
  'syntax error',
  'Cannot read property',
  'is not a function',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
]

/**
 * Returns a new error with only the types, codes and stack frames of `error`. Any message can quote
 * business data: Drizzle's has the bound values, and an axios error also holds the request body.
 */
export function sanitizeError(error: unknown): Error {
  const sanitized = new Error(summarizeError(error, MAX_CAUSE_DEPTH))
  const frames = error instanceof Error ? listStackFrames(error) : []
  if (frames.length > 0) sanitized.stack = [String(sanitized), ...frames].join('\n')
  return sanitized
}

function summarizeError(error: unknown, remainingDepth: number): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`
  const parts = [ERROR_NAME.test(error.name) ? error.name : 'Error']
  if ('code' in error && ERROR_CODE.test(String(error.code))) parts.push(String(error.code))
  parts.push(...KNOWN_PHRASES.filter((phrase) => error.message.includes(phrase)))
  if (error.cause !== undefined && remainingDepth > 0) {
    parts.push(`caused by ${summarizeError(error.cause, remainingDepth - 1)}`)
  }
  return parts.join(' ')
}

function listStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, and a line of the user's text there can resemble a frame.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
}
