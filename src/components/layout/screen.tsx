import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { ScreenHeader, type ScreenHeaderProps } from './screen-header'

export interface ScreenProps extends ScreenHeaderProps {
  /** Fills the space under the header: a `ScrollContent` or a `DataList`, then any `Footer`. */
  children: ReactNode
  /** Makes the header navy. */
  isNavy?: boolean
  /** Headline figures inside the header. */
  summary?: ReactNode
}

/** The screen shrinks above the keyboard, so its footer and the end of its content stay visible. */
export function Screen({ children, isNavy = false, summary, ...header }: ScreenProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {isNavy && isFocused && <StatusBar style="light" />}
      <View style={[{ paddingTop: insets.top }, isNavy && styles.navyHeader]}>
        <ScreenHeader {...header} isNavy={isNavy} />
        {summary && <View style={styles.summary}>{summary}</View>}
      </View>
      {children}
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  navyHeader: { backgroundColor: colors.navigationBackground },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}))
