import bundle from './migrations/migrations'

/** Babel inlines the .sql files, so only the app and its screen tests can import this module. */
export const BUNDLED_MIGRATIONS: readonly string[] = Object.values(bundle.migrations)
