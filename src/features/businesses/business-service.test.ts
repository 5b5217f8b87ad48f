import { expect, test } from 'vitest'

import { requireRecord } from '@/features/sync/record-repository'
import { createMemoryBackend } from '@dev/backend/memory-backend'
import { openOwnerDevice } from '@dev/testing/test-devices'
import { dropResponse } from '@dev/testing/test-network'

import { createBusiness } from './business-service'

test('a name that is corrected after a lost reply is kept by the retry', async () => {
  const owner = await openOwnerDevice(createMemoryBackend())
  const businessId = owner.generateId()
  owner.network.setInterceptor('/businesses', dropResponse)
  await expect(
    createBusiness(owner, businessId, { name: 'Gupat', stateCode: '27' }),
  ).rejects.toThrow('timeout')
  owner.network.clearInterceptor()

  await createBusiness(owner, businessId, { name: 'Gupta', stateCode: '27' })

  expect((await requireRecord(owner.database, 'business', businessId)).name).toBe('Gupta')
})
