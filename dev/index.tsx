import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { AppRoot } from '@/app-root'

import { createPreviewServices } from './stand-ins/preview-services'

const services = createPreviewServices()

function PreviewApp(): ReactNode {
  return <AppRoot services={services} />
}

registerRootComponent(PreviewApp)
