/// <reference types="expo/types" />
import { ExpoRoot, SplashScreen } from 'expo-router'
import type { ReactNode } from 'react'

import { ServicesContext } from '@/hooks/use-services'
import type { AppServices } from '@/platform/services'

void SplashScreen.preventAutoHideAsync()

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  )
}
