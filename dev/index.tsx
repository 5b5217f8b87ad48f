import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { AppRoot } from '@/app-root'

import { addPreviewStyles } from './preview-styles'
import { createPreviewServices } from './stand-ins/preview-services'

const services = createPreviewServices()

function PreviewApp(): ReactNode {
  return <AppRoot services={services} />
}

addPreviewStyles()
registerRootComponent(PreviewApp)
