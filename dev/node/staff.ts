import type { ApiTransport } from '@/api/api-client'
import type { SessionDependencies } from '@/features/auth/user-session'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import {
  inviteStaff,
  listStaff,
  redeemInvitation,
  type StaffAssignment,
} from '@/features/staff/staff-service'

import { readInvitationCode } from '../mailbox'
import { openNodeDevice, openWorkspace } from './device'

interface NewStaffMember extends Omit<StaffAssignment, 'canEditDocuments'> {
  email: string
  canEditDocuments?: boolean
}

/** Invites `email`, accepts on a new device, and returns that device's synced context. */
export async function addStaffMember(
  transport: ApiTransport,
  ownerContext: WorkspaceContext,
  { canEditDocuments = false, ...member }: NewStaffMember,
  deviceOverrides: Partial<SessionDependencies> = {},
): Promise<WorkspaceContext> {
  await inviteStaff(ownerContext, { ...member, canEditDocuments })
  const code = await readInvitationCode(transport, member.email)
  const { context } = await openNodeDevice(transport, member.email, deviceOverrides)
  await redeemInvitation(context, code)
  return openWorkspace(context)
}

/** Returns the id that `updateStaff` and `revokeStaff` take. */
export async function getMembershipId(
  ownerContext: WorkspaceContext,
  email: string,
): Promise<string> {
  const member = (await listStaff(ownerContext)).find((entry) => entry.email === email)
  if (!member) throw new Error(`Business ${ownerContext.businessId} has no member ${email}`)
  return member.id
}
