import { z } from 'zod'

import { getGstinStateCode, gstinSchema } from '@/features/gst/gstin'
import { allowBlank, longTextSchema, shortTextSchema } from '@/lib/field-schemas'

export const businessFormSchema = z
  .object({
    name: shortTextSchema,
    gstin: allowBlank(gstinSchema),
    stateCode: shortTextSchema,
    legalName: allowBlank(shortTextSchema),
    address: allowBlank(longTextSchema),
  })
  .transform((values) => ({
    ...values,
    stateCode: values.gstin ? getGstinStateCode(values.gstin) : values.stateCode,
  }))
