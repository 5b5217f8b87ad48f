/** Zod schemas for route parameters. A link can carry any value, so none of them throws. */
import { z } from 'zod'

import { PERIOD_PRESETS } from './date-ranges'

export function ignoreInvalid<Value>(
  schema: z.ZodType<Value>,
): z.ZodCatch<z.ZodOptional<z.ZodType<Value>>> {
  return schema.optional().catch(undefined)
}

export const textParameterSchema = ignoreInvalid(z.string())

export const periodParameterSchema = z.enum(PERIOD_PRESETS).catch('month')
