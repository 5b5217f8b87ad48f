import { z } from 'zod'

import { DOCUMENT_TYPES } from '@/features/documents/document-rules'
import { textParameterSchema } from '@/lib/route-schemas'

/** An id that names no record of the business fails when the editor loads it. */
export const newDocumentRequestSchema = z.object({
  type: z.enum(DOCUMENT_TYPES).catch('invoice'),
  partyId: textParameterSchema,
  sourceId: textParameterSchema,
  duplicateId: textParameterSchema,
})

export type NewDocumentRequest = z.infer<typeof newDocumentRequestSchema>
