import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { createStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

export function MessagePreview({ message }: { message: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <Text>{message}</Text>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.muted,
  },
}))
