import { eq } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { memberships, type Membership } from '@/db/schema'

export async function findMembership(
  executor: Executor,
  businessId: string,
): Promise<Membership | null> {
  const [membership] = await executor
    .select()
    .from(memberships)
    .where(eq(memberships.businessId, businessId))
  return membership ?? null
}
