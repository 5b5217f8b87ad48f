"""Dependencies for routes whose path contains `{business_id}`."""

from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tarazu.access.permissions import Permission
from tarazu.access.service import Access, require_access
from tarazu.auth.dependencies import CurrentUserId
from tarazu.dependencies import DatabaseSession


def _create_dependency(permission: Permission | None = None) -> Callable[..., Access]:
    def get_access(business_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> Access:
        return require_access(session, user_id, business_id, permission)

    return get_access


MemberAccess = Annotated[Access, Depends(_create_dependency())]
ManageBusinessAccess = Annotated[Access, Depends(_create_dependency(Permission.MANAGE_BUSINESS))]
ManageSeriesAccess = Annotated[Access, Depends(_create_dependency(Permission.MANAGE_NUMBER_SERIES))]
ManageStaffAccess = Annotated[Access, Depends(_create_dependency(Permission.MANAGE_STAFF))]
ViewReportsAccess = Annotated[Access, Depends(_create_dependency(Permission.VIEW_REPORTS))]
