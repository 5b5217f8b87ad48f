"""What an invited user does with an invitation."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from tarazu.access.models import Membership
from tarazu.auth.code_hashes import hash_code
from tarazu.auth.models import User
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.errors import ConflictError, NotFoundError
from tarazu.records.businesses import BusinessProfile, StaffNameFields
from tarazu.records.service import allocate_version, insert_record, lock_business
from tarazu.settings import Settings
from tarazu.staff.schemas import InvitationResponse


class InvalidInvitationError(NotFoundError):
    default_code = "invalid_invitation"

    def __init__(self) -> None:
        super().__init__("The invitation is unknown, expired or already used")


def list_invitations(session: Session, user: User) -> list[InvitationResponse]:
    rows = session.exec(
        select(Membership, BusinessProfile.name, User.email)
        .select_from(Membership)
        .join(Business)
        .join(BusinessProfile)
        .join(User, col(User.id) == Business.owner_id)
        .where(Membership.invite_email == user.email, _build_pending_condition())
        .order_by(col(Membership.invite_expires_at).desc())
    )
    return [
        InvitationResponse(
            id=invitation.id, business_name=name, owner_email=owner_email, role=invitation.role
        )
        for invitation, name, owner_email in rows
    ]


def accept_invitation(session: Session, user: User, invitation_id: UUID) -> Membership:
    return _join_business(session, user, _build_recipient_condition(user, invitation_id))


def redeem_invitation(session: Session, settings: Settings, user: User, code: str) -> Membership:
    has_code = col(Membership.invite_code_hash) == hash_code(settings, code)
    return _join_business(session, user, has_code)


def decline_invitation(session: Session, user: User, invitation_id: UUID) -> None:
    _, invitation = _lock_invitation(session, _build_recipient_condition(user, invitation_id))
    session.delete(invitation)
    session.commit()


def _join_business(session: Session, user: User, condition: ColumnElement[bool]) -> Membership:
    business, invitation = _lock_invitation(session, condition)
    membership = session.exec(
        select(Membership).where(
            Membership.business_id == business.id, Membership.user_id == user.id
        )
    ).first()
    if membership is None:
        membership = invitation
        membership.user_id = user.id
        membership.invite_code_hash = membership.invite_expires_at = None
        staff_name = StaffNameFields(user_id=user.id, name=user.display_name)
        insert_record(session, business, user.id, "staff_name", membership.id, staff_name)
    elif membership.status == "revoked":
        membership.invite_email = invitation.invite_email
        membership.role = invitation.role
        membership.store_ids = invitation.store_ids
        membership.can_edit_documents = invitation.can_edit_documents
        session.delete(invitation)
    else:
        raise ConflictError("The user is already an active member", "already_member")
    membership.status = "active"
    membership.scope_version = allocate_version(business)
    session.commit()
    return membership


def _lock_invitation(
    session: Session, condition: ColumnElement[bool]
) -> tuple[Business, Membership]:
    business = lock_business(session, _require_invitation(session, condition).business_id)
    # A parallel request can use or change the invitation while this one waits for the lock.
    return business, _require_invitation(session, condition)


def _require_invitation(session: Session, condition: ColumnElement[bool]) -> Membership:
    invitation = session.exec(
        select(Membership)
        .join(Business)
        .where(condition, _build_pending_condition())
        .execution_options(populate_existing=True)
    ).first()
    if invitation is None:
        raise InvalidInvitationError
    return invitation


def _build_recipient_condition(user: User, invitation_id: UUID) -> ColumnElement[bool]:
    return and_(Membership.invite_email == user.email, Membership.id == invitation_id)


def _build_pending_condition() -> ColumnElement[bool]:
    return and_(
        Membership.status == "invited",
        col(Membership.invite_expires_at) > get_time_ms(),
        col(Business.deleted_at).is_(None),
    )
