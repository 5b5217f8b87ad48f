export interface CrashReporter {
  reportError(error: unknown): void
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    console.error(error instanceof Error ? error.name : typeof error)
  },
}
