from collections.abc import Sequence

from sqlmodel import Session, col, delete, select

from tarazu.access.models import Membership
from tarazu.auth.models import User, UserIdentity, UserSession
from tarazu.auth.providers import IdentityProviders
from tarazu.businesses.service import mark_business_deleted
from tarazu.records.businesses import StaffName
from tarazu.records.service import lock_business, update_record


def rename_user(session: Session, user: User, display_name: str) -> None:
    for membership in _list_memberships(session, user):
        if membership.status == "active":
            business = lock_business(session, membership.business_id)
            staff_name = session.get_one(StaffName, (business.id, membership.id))
            update_record(business, staff_name, {"name": display_name})
    user.display_name = display_name
    session.commit()


def delete_account(session: Session, providers: IdentityProviders, user: User) -> None:
    """Records and staff names stay, since they are a business's statutory books."""
    _delete_identities(session, providers, user)
    for membership in _list_memberships(session, user):
        business = lock_business(session, membership.business_id)
        if business.owner_id == user.id and business.deleted_at is None:
            mark_business_deleted(session, business)
        session.delete(membership)
    session.exec(delete(UserSession).where(col(UserSession.user_id) == user.id))
    # Soft-deleted businesses refer to their owner, so the row is anonymized instead of deleted.
    user.email = f"{user.id}@deleted.invalid"
    user.display_name = ""
    session.commit()


def _delete_identities(session: Session, providers: IdentityProviders, user: User) -> None:
    for identity in session.exec(select(UserIdentity).where(UserIdentity.user_id == user.id)).all():
        if identity.apple_refresh_token is not None:
            providers.require_apple().revoke_refresh_token(identity.apple_refresh_token)
        session.delete(identity)


def _list_memberships(session: Session, user: User) -> Sequence[Membership]:
    """Order by business_id, so that parallel requests lock businesses without a deadlock."""
    return session.exec(
        select(Membership)
        .where(Membership.user_id == user.id)
        .order_by(col(Membership.business_id))
    ).all()
