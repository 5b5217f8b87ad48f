/** The main slabs since 22 September 2025. */
export const COMMON_TAX_RATES_BPS: readonly number[] = [0, 500, 1800, 4000]

export const TAX_RATES_BPS: readonly number[] = [...COMMON_TAX_RATES_BPS, 25, 150, 300, 1200, 2800]
