import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { requireApiUrl } from '@/api/api-url'
import { AppRoot } from '@/app-root'
import { createPhoneServices } from '@/platform/phone-services'

const services = createPhoneServices(requireApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__))

function App(): ReactNode {
  return <AppRoot services={services} />
}

registerRootComponent(App)
