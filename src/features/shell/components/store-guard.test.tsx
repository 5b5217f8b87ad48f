import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import type { Membership } from '@/db/schema'
import { createBusiness } from '@/features/businesses/business-service'
import {
  appNetwork,
  fillField,
  launchAsOwner,
  openStoreForm,
  restartApp,
} from '@dev/testing/jest-app'
import type { Interceptor } from '@dev/testing/test-network'

function omitMembership(omittedBusinessId: string): Interceptor {
  return async (request, send) => {
    const response = await send(request)
    const body = JSON.parse(response.data)
    const memberships = body.memberships.filter(
      ({ businessId }: Membership) => businessId !== omittedBusinessId,
    )
    return { ...response, data: JSON.stringify({ ...body, memberships }) }
  }
}

test('an open form closes when its membership ends and another business opens', async () => {
  const otherDevice = await launchAsOwner()
  await screen.findByRole('button', { name: 'New Sale' })
  await createBusiness(otherDevice, otherDevice.generateId(), {
    name: 'Gupta Fashions',
    stateCode: '27',
  })
  restartApp()
  await screen.findByText('Gupta Fashions', { includeHiddenElements: true })
  await openStoreForm()
  await fillField('Store name', 'Station Road')

  appNetwork.setInterceptor('/sync/memberships', omitMembership(otherDevice.businessId))

  expect(await screen.findByRole('button', { name: 'New Sale' })).toBeDefined()
  expect(screen.queryByLabelText('Store name', { includeHiddenElements: true })).toBeNull()
})
