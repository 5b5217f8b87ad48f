import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { LabelsScreen } from '@/features/printing/components/labels-screen'

export default function LabelsRoute(): ReactNode {
  const itemId = z.string().safeParse(useLocalSearchParams().itemId).data
  return <LabelsScreen itemId={itemId} />
}
