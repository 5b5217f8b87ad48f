from uuid import UUID

from fastapi import APIRouter

from tarazu.access.dependencies import ManageStaffAccess
from tarazu.auth.dependencies import CurrentUser
from tarazu.clock import HOUR_MS
from tarazu.dependencies import AppMailer, AppSettings, DatabaseSession
from tarazu.rate_limits import enforce_rate_limit
from tarazu.staff import acceptance, invitations, service
from tarazu.staff.schemas import (
    AcceptedInvitationResponse,
    InvitationResponse,
    InviteStaffRequest,
    RedeemInvitationRequest,
    StaffAssignment,
    StaffMemberResponse,
)

router = APIRouter(tags=["staff"])


@router.get("/businesses/{business_id}/staff")
def list_staff(access: ManageStaffAccess, session: DatabaseSession) -> list[StaffMemberResponse]:
    return service.list_staff(session, access.business_id)


@router.post("/businesses/{business_id}/staff", status_code=204)
def invite_staff(
    body: InviteStaffRequest,
    access: ManageStaffAccess,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
) -> None:
    limit = settings.rate_limits.invitations_per_user_per_hour
    enforce_rate_limit(session, f"invitation-user:{access.user_id}", limit, HOUR_MS)
    invitations.invite_staff(session, settings, mailer, access.business_id, body)


@router.put("/businesses/{business_id}/staff/{membership_id}", status_code=204)
def update_staff(
    membership_id: UUID, body: StaffAssignment, access: ManageStaffAccess, session: DatabaseSession
) -> None:
    service.update_staff(session, access.business_id, membership_id, body)


@router.delete("/businesses/{business_id}/staff/{membership_id}", status_code=204)
def revoke_staff(membership_id: UUID, access: ManageStaffAccess, session: DatabaseSession) -> None:
    service.revoke_staff(session, access.business_id, membership_id)


@router.get("/invitations")
def list_invitations(user: CurrentUser, session: DatabaseSession) -> list[InvitationResponse]:
    return acceptance.list_invitations(session, user)


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> AcceptedInvitationResponse:
    membership = acceptance.accept_invitation(session, user, invitation_id)
    return AcceptedInvitationResponse.model_validate(membership)


@router.post("/invitations/redeem")
def redeem_invitation(
    body: RedeemInvitationRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> AcceptedInvitationResponse:
    limit = settings.rate_limits.invitation_attempts_per_user_per_hour
    enforce_rate_limit(session, f"invitation-attempt-user:{user.id}", limit, HOUR_MS)
    membership = acceptance.redeem_invitation(session, settings, user, body.code)
    return AcceptedInvitationResponse.model_validate(membership)


@router.delete("/invitations/{invitation_id}", status_code=204)
def decline_invitation(invitation_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    acceptance.decline_invitation(session, user, invitation_id)
