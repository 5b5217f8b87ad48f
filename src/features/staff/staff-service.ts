/** Staff and invitations live on the server only, so every function here needs a connection. */
import type { Schemas } from '@/api/types'
import { selectWorkspace } from '@/features/businesses/active-selection'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import type { OnlineContext } from '@/features/sync/sync-context'

export type StaffMember = Schemas['StaffMemberResponse']
export type StaffAssignment = Schemas['StaffAssignment']
export type Invitation = Schemas['InvitationResponse']

export function listStaff(context: WorkspaceContext): Promise<StaffMember[]> {
  return context.api.request('get', '/businesses/{business_id}/staff', {
    path: { business_id: context.businessId },
  })
}

/** Inviting the same email again resends the invitation with a new code. */
export function inviteStaff(
  context: WorkspaceContext,
  invitation: Schemas['InviteStaffRequest'],
): Promise<void> {
  return context.api.request('post', '/businesses/{business_id}/staff', {
    path: { business_id: context.businessId },
    body: invitation,
  })
}

export function updateStaff(
  context: WorkspaceContext,
  membershipId: string,
  assignment: StaffAssignment,
): Promise<void> {
  return context.api.request('put', '/businesses/{business_id}/staff/{membership_id}', {
    path: { business_id: context.businessId, membership_id: membershipId },
    body: assignment,
  })
}

export function revokeStaff(context: WorkspaceContext, membershipId: string): Promise<void> {
  return context.api.request('delete', '/businesses/{business_id}/staff/{membership_id}', {
    path: { business_id: context.businessId, membership_id: membershipId },
  })
}

/** The pending invitations for the signed-in user's email. */
export function listInvitations(context: OnlineContext): Promise<Invitation[]> {
  return context.api.request('get', '/invitations', {})
}

export async function acceptInvitation(
  context: OnlineContext,
  invitationId: string,
): Promise<void> {
  const membership = await context.api.request('post', '/invitations/{invitation_id}/accept', {
    path: { invitation_id: invitationId },
  })
  await openJoinedBusiness(context, membership)
}

/** Accepts an invitation that was sent to another address. */
export async function redeemInvitation(context: OnlineContext, code: string): Promise<void> {
  const membership = await context.api.request('post', '/invitations/redeem', { body: { code } })
  await openJoinedBusiness(context, membership)
}

export function declineInvitation(context: OnlineContext, invitationId: string): Promise<void> {
  return context.api.request('delete', '/invitations/{invitation_id}', {
    path: { invitation_id: invitationId },
  })
}

async function openJoinedBusiness(
  context: OnlineContext,
  { businessId, storeIds: [storeId] }: Schemas['AcceptedInvitationResponse'],
): Promise<void> {
  await context.syncNow()
  if (storeId) await selectWorkspace(context, { businessId, storeId, showsAllStores: false })
}
