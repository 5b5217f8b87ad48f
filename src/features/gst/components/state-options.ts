import { sortBy } from 'es-toolkit'

import type { Option } from '@/components/ui/option'

import { formatState, SELECTABLE_STATES } from '../states'

export const STATE_OPTIONS: readonly Option<string>[] = sortBy(SELECTABLE_STATES, ['name']).map(
  ({ code }) => ({ value: code, label: formatState(code) }),
)
