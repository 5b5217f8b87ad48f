import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { LabelsScreen } from '@/features/printing/components/labels-screen'
import { textParameterSchema } from '@/lib/route-schemas'

export default function LabelsRoute(): ReactNode {
  const itemId = textParameterSchema.parse(useLocalSearchParams().itemId)
  return <LabelsScreen itemId={itemId} />
}
