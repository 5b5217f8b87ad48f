import type { Role } from '@/db/schema'

/** The email address of each member of the demo shop. */
export const DEMO_LOGINS: Record<Role, string> = {
  owner: 'owner@example.com',
  manager: 'manager@example.com',
  cashier: 'cashier@example.com',
}
