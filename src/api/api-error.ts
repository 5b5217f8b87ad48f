/** Carries no request or response body, so it is safe to report. */
export class ApiError extends Error {
  override name = 'ApiError'

  /**
   * @param code The server's error code, or `timeout`, `unreachable` or `invalid_response` when
   * no reply came from the API.
   */
  constructor(
    readonly code: string,
    readonly status: number | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`)
  }
}

export function hasApiErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code)
}
