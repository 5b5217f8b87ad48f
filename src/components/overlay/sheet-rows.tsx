import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { spacing } from '@/theme/tokens'

/** Cancels a sheet's side margins for `ListRow`s, which have their own. */
export function SheetRows({ children }: PropsWithChildren): ReactNode {
  return <View style={{ marginHorizontal: -spacing.lg }}>{children}</View>
}
