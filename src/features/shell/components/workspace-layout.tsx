import { Stack } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

import { OverlayHost } from '@/components/overlay/overlay-host'
import {
  ActiveWorkspaceContext,
  useServiceContext,
  useToday,
  useWorkspaceState,
} from '@/features/businesses/components/use-workspace'
import { prepareStoreForBilling } from '@/features/numbering/number-reservation'
import { ReceiptPrintingProvider } from '@/features/printing/components/receipt-printing'
import { AlertEffects } from '@/features/reminders/components/alert-effects'
import { useServices } from '@/hooks/use-services'

import { StoreGuard } from './store-guard'

const STORE_SWITCHING_ROUTES = ['(drawer)', 'businesses/new', 'stores/index']

export function WorkspaceLayout(): ReactNode {
  const { workspace } = useWorkspaceState()
  if (!workspace) return null
  return (
    <ActiveWorkspaceContext value={workspace}>
      <WorkspaceNavigator />
    </ActiveWorkspaceContext>
  )
}

function WorkspaceNavigator(): ReactNode {
  const { crashReporter } = useServices()
  const context = useServiceContext()
  const today = useToday()
  useEffect(() => {
    prepareStoreForBilling(context).catch(crashReporter.reportError)
  }, [context, crashReporter, today])

  return (
    <OverlayHost>
      <ReceiptPrintingProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            STORE_SWITCHING_ROUTES.includes(route.name) ? (
              children
            ) : (
              <StoreGuard>{children}</StoreGuard>
            )
          }
        >
          <Stack.Screen name="(drawer)" />
        </Stack>
      </ReceiptPrintingProvider>
      <AlertEffects />
    </OverlayHost>
  )
}
