import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { ImportScreen } from '@/features/imports/components/import-screen'
import { IMPORT_KINDS } from '@/features/imports/import-table'

const kindSchema = z.enum(IMPORT_KINDS).catch('items')

export default function ImportRoute(): ReactNode {
  return <ImportScreen kind={kindSchema.parse(useLocalSearchParams().kind)} />
}
