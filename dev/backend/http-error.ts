export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The request failed with status ${status} and code ${code}`)
  }
}
