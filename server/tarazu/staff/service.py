"""What an owner does with the memberships of a business."""

from uuid import UUID

from sqlmodel import Session, col, select

from tarazu.access.models import Membership
from tarazu.auth.models import User
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.errors import ForbiddenError, NotFoundError
from tarazu.records.businesses import Store
from tarazu.records.service import allocate_version, lock_business
from tarazu.staff.schemas import StaffAssignment, StaffMemberResponse


def list_staff(session: Session, business_id: UUID) -> list[StaffMemberResponse]:
    rows = session.exec(
        select(Membership, User)
        .outerjoin(User)
        .where(Membership.business_id == business_id)
        .order_by(col(Membership.role).desc(), col(Membership.invite_email))
    )
    members = [_build_member_response(membership, user) for membership, user in rows]
    # A former member who is invited again is listed once, as the invitation.
    current_emails = {member.email for member in members if member.status != "revoked"}
    return [
        member
        for member in members
        if member.status != "revoked" or member.email not in current_emails
    ]


def update_staff(
    session: Session, business_id: UUID, membership_id: UUID, assignment: StaffAssignment
) -> None:
    business = lock_business(session, business_id)
    membership = _require_staff_membership(session, business_id, membership_id)
    apply_assignment(session, business, membership, assignment)
    session.commit()


def revoke_staff(session: Session, business_id: UUID, membership_id: UUID) -> None:
    lock_business(session, business_id)
    revoke_membership(session, _require_staff_membership(session, business_id, membership_id))
    session.commit()


def revoke_membership(session: Session, membership: Membership) -> None:
    """Keep a former member's row, so that their phone can learn which changes were saved."""
    if membership.status == "invited":
        session.delete(membership)
    else:
        membership.status = "revoked"


def _require_staff_membership(
    session: Session, business_id: UUID, membership_id: UUID
) -> Membership:
    membership = session.get(Membership, (business_id, membership_id))
    if membership is None:
        raise NotFoundError(f"membership_id {membership_id} is not in business_id {business_id}")
    if membership.role == "owner":
        raise ForbiddenError("The owner's membership cannot be changed")
    return membership


def apply_assignment(
    session: Session, business: Business, membership: Membership, assignment: StaffAssignment
) -> None:
    store_ids = sorted(set(assignment.store_ids))
    _require_stores(session, business.id, store_ids)
    if (membership.role, membership.store_ids) != (assignment.role, store_ids):
        membership.scope_version = allocate_version(business)
    membership.role = assignment.role
    membership.store_ids = store_ids
    membership.can_edit_documents = assignment.role == "cashier" and assignment.can_edit_documents


def _require_stores(session: Session, business_id: UUID, store_ids: list[UUID]) -> None:
    existing_ids = session.exec(
        select(Store.id).where(Store.business_id == business_id, col(Store.deleted_at).is_(None))
    )
    if not set(store_ids) <= set(existing_ids):
        raise NotFoundError(f"store_ids contains a store that is not in business_id {business_id}")


def _build_member_response(membership: Membership, user: User | None) -> StaffMemberResponse:
    expires_at = membership.invite_expires_at
    is_expired = expires_at is not None and expires_at <= get_time_ms()
    return StaffMemberResponse(
        id=membership.id,
        email=membership.invite_email,
        name=user.display_name if user else None,
        role=membership.role,
        status="expired" if is_expired else membership.status,
        store_ids=membership.store_ids,
        can_edit_documents=membership.can_edit_documents,
    )
