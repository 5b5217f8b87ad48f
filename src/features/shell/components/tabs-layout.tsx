import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { radius } from '@/theme/tokens'

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'bills', icon: 'receipt' },
  { name: 'items', icon: 'cube' },
  { name: 'parties', icon: 'people' },
  { name: 'more', icon: 'grid' },
] as const

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  )
}

/** The tab bar covers the bottom inset. The key clears a tab's filters for another business. */
function TabContent({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <SafeAreaInsetsContext key={useWorkspace().business.id} value={{ ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  )
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name
        const color = isSelected ? 'primary' : 'mutedForeground'
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text variant="small" color={color} numberOfLines={1}>
              {t(`shell.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedPill: { backgroundColor: colors.accent },
}))
