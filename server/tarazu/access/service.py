from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from tarazu.access.models import Membership
from tarazu.access.permissions import ROLE_PERMISSIONS, Permission
from tarazu.errors import ForbiddenError

_MEMBERSHIP_QUERY = select(Membership).where(
    Membership.business_id == bindparam("business_id"), Membership.user_id == bindparam("user_id")
)


@dataclass(frozen=True)
class Access:
    """What one user may do in one business. A revoked membership grants nothing."""

    business_id: UUID
    user_id: UUID
    is_active: bool
    permissions: frozenset[Permission]
    store_ids: frozenset[UUID]
    scope_version: int

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def has_store(self, store_id: UUID | None) -> bool:
        return self.has_permission(Permission.ACCESS_ALL_STORES) or store_id in self.store_ids

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(f"The membership lacks permission {permission}")

    def require_store(self, store_id: UUID) -> None:
        if not self.has_store(store_id):
            raise ForbiddenError(f"The membership does not include store_id {store_id}")


def resolve_access(membership: Membership, user_id: UUID) -> Access:
    is_active = membership.status == "active"
    permissions = ROLE_PERMISSIONS[membership.role]
    if membership.can_edit_documents:
        permissions |= {Permission.EDIT_SALES}
    return Access(
        business_id=membership.business_id,
        user_id=user_id,
        is_active=is_active,
        permissions=permissions if is_active else frozenset(),
        store_ids=frozenset(membership.store_ids if is_active else ()),
        scope_version=membership.scope_version,
    )


def load_access(session: Session, user_id: UUID, business_id: UUID) -> Access:
    """Return the access of a current or former member; raise for any other user."""
    parameters = {"business_id": business_id, "user_id": user_id}
    membership = session.exec(_MEMBERSHIP_QUERY, params=parameters).first()
    if membership is None:
        raise ForbiddenError(f"The user has no membership in business_id {business_id}")
    return resolve_access(membership, user_id)


def require_access(
    session: Session, user_id: UUID, business_id: UUID, permission: Permission | None = None
) -> Access:
    access = load_access(session, user_id, business_id)
    if not access.is_active:
        raise ForbiddenError(f"The membership in business_id {business_id} is not active")
    if permission is not None:
        access.require_permission(permission)
    return access
