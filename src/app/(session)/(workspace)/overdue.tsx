import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { DueDateScreen } from '@/features/reminders/components/due-date-screen'
import { OverdueScreen } from '@/features/reminders/components/overdue-screen'
import { ignoreInvalid } from '@/lib/route-schemas'

const parametersSchema = z.object({ dueDate: ignoreInvalid(z.iso.date()) })

export default function OverdueRoute(): ReactNode {
  const { dueDate } = parametersSchema.parse(useLocalSearchParams())
  return dueDate ? <DueDateScreen dueDate={dueDate} /> : <OverdueScreen />
}
