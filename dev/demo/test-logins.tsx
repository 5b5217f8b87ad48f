import { capitalize } from 'es-toolkit'
import type { ReactNode } from 'react'

import { Column } from '@/components/layout/flex'
import { Chip, ChipRow } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { useSessionController } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'

import { signInByEmail } from '../mailbox'
import { DEMO_LOGINS } from './demo-logins'

export function TestLogins(): ReactNode {
  const { apiTransport } = useServices()
  const controller = useSessionController()
  const signIn = useAction(async (email: string) =>
    controller.startSession(await signInByEmail(apiTransport, email)),
  )
  return (
    <Column gap="sm" align="center">
      <Text variant="caption">Open the demo shop as</Text>
      <ChipRow wraps>
        {Object.entries(DEMO_LOGINS).map(([role, email]) => (
          <Chip key={role} label={capitalize(role)} onPress={() => signIn.run(email)} />
        ))}
      </ChipRow>
    </Column>
  )
}
