import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/badge'
import { useToday } from '@/features/businesses/components/use-workspace'
import { getDueBadge } from '@/features/documents/components/document-labels'
import type { BusinessDate } from '@/lib/dates'

export function DueBadge({ dueDate }: { dueDate: BusinessDate }): ReactNode {
  return <Badge {...getDueBadge(dueDate, useToday())} />
}
