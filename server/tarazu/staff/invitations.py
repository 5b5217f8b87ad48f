"""An invitation is a membership with status `invited` and no user."""

import secrets
from uuid import UUID

from sqlmodel import Session, or_, select

from tarazu.access.models import Membership
from tarazu.auth.code_hashes import hash_code
from tarazu.auth.models import User
from tarazu.businesses.models import Business
from tarazu.clock import DAY_MS, get_time_ms
from tarazu.errors import ConflictError
from tarazu.mail import Mail, Mailer
from tarazu.records.businesses import BusinessProfile
from tarazu.records.service import lock_business
from tarazu.settings import Settings
from tarazu.staff.schemas import InviteStaffRequest
from tarazu.staff.service import apply_assignment

INVITATION_LIFETIME_DAYS = 7
# Without 0, 1, I and O, which are misread. Eight characters give 40 bits.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8


def invite_staff(
    session: Session,
    settings: Settings,
    mailer: Mailer,
    business_id: UUID,
    body: InviteStaffRequest,
) -> None:
    """Inviting `body.email` again replaces its invitation and code."""
    business = lock_business(session, business_id)
    if _is_active_member(session, business_id, body.email):
        raise ConflictError("email belongs to an active member", "already_member")

    invitation = _get_or_build_invitation(session, business_id, body)
    apply_assignment(session, business, invitation, body)
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    invitation.invite_code_hash = hash_code(settings, code)
    invitation.invite_expires_at = get_time_ms() + INVITATION_LIFETIME_DAYS * DAY_MS
    session.add(invitation)
    mail = _build_invitation_mail(session, business, invitation, code)
    # Commit first, so that a slow SMTP server does not hold the business's lock.
    session.commit()
    mailer.send_mail(mail)


def _is_active_member(session: Session, business_id: UUID, email: str) -> bool:
    membership = session.exec(
        select(Membership)
        .join(User)
        .where(Membership.business_id == business_id, Membership.status == "active")
        .where(or_(Membership.invite_email == email, User.email == email))
    ).first()
    return membership is not None


def _get_or_build_invitation(
    session: Session, business_id: UUID, body: InviteStaffRequest
) -> Membership:
    invitation = session.exec(
        select(Membership).where(
            Membership.business_id == business_id,
            Membership.invite_email == body.email,
            Membership.status == "invited",
        )
    ).first()
    return invitation or Membership(
        business_id=business_id,
        user_id=None,
        invite_email=body.email,
        role=body.role,
        status="invited",
        store_ids=[],
    )


def _build_invitation_mail(
    session: Session, business: Business, invitation: Membership, code: str
) -> Mail:
    business_name = session.get_one(BusinessProfile, (business.id, business.id)).name
    owner = session.get_one(User, business.owner_id)
    body = (
        f"{owner.email} has invited you to join {business_name} on Tarazu"
        f" as a {invitation.role}.\n\n"
        f"To join, open the Tarazu app and sign in with {invitation.invite_email}.\n"
        "If you sign in another way, enter this invitation code in the app:\n\n"
        f"{code[:4]}-{code[4:]}\n\n"
        f"It works once, for {INVITATION_LIFETIME_DAYS} days. Do not share it with anyone.\n"
    )
    subject = f"Join {business_name} on Tarazu"
    return Mail(recipient=invitation.invite_email, subject=subject, body=body)
