import { definePreference } from '@/db/preference'
import { memberships, numberBlocks, numberRequests } from '@/db/schema'
import type { DeviceContext } from '@/features/businesses/service-context'
import type { SecureStore } from '@/platform/secure-store'

const databaseDeviceId = definePreference<string | null>('deviceId', null)

export function getDeviceIdKey(userId: string): string {
  return `device-id.${userId}`
}

/**
 * The secure store never leaves this phone. A database with another id is new or was restored from
 * another phone, which may still be using its number blocks and overflow code.
 */
export async function resolveDeviceId(
  context: DeviceContext,
  secureStore: SecureStore,
): Promise<string> {
  const key = getDeviceIdKey(context.userId)
  const storedId = await databaseDeviceId.read(context.database)
  if (storedId !== null && storedId === (await secureStore.getItem(key))) return storedId

  const deviceId = context.generateId()
  await secureStore.setItem(key, deviceId)
  await context.database.runTransaction(async (transaction) => {
    await transaction.delete(numberBlocks)
    await transaction.delete(numberRequests)
    await transaction.update(memberships).set({ deviceCode: null })
    await databaseDeviceId.write(transaction, deviceId)
  })
  return deviceId
}
