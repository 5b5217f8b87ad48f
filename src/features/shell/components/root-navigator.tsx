import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { OverlayHost } from '@/components/overlay/overlay-host'
import { useSessionController } from '@/features/auth/components/use-session'

export function RootNavigator(): ReactNode {
  const isSignedIn = useStore(useSessionController().state, (state) => state.session !== null)
  return (
    <OverlayHost>
      {/* A transition would reveal the screen behind the lock when its session ends. */}
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(session)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </OverlayHost>
  )
}
