import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { AppRoot } from '@/app-root'
import { createPhoneServices } from '@/platform/phone-services'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')

const services = createPhoneServices(apiUrl)

function App(): ReactNode {
  return <AppRoot services={services} />
}

registerRootComponent(App)
