import { router } from 'expo-router'

import type { DocumentType } from '@/db/schema'

interface NewDocumentOptions {
  partyId?: string
  sourceId?: string
  duplicateId?: string
}

export function openDocument(documentId: string): void {
  router.push(`/documents/${documentId}`)
}

export function openNewDocument(type: DocumentType, options: NewDocumentOptions = {}): void {
  router.push({ pathname: '/documents/new', params: { type, ...options } })
}
