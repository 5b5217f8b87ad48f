import { z } from 'zod'

import { DOCUMENT_TYPES } from '@/features/documents/document-rules'

/** An id that names no record of the business fails when the editor loads it. */
const idSchema = z.string().optional().catch(undefined)

export const newDocumentRequestSchema = z.object({
  type: z.enum(DOCUMENT_TYPES).catch('invoice'),
  partyId: idSchema,
  sourceId: idSchema,
  duplicateId: idSchema,
})

export type NewDocumentRequest = z.infer<typeof newDocumentRequestSchema>
