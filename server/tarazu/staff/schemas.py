from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tarazu.access.models import MembershipStatus
from tarazu.access.permissions import Role
from tarazu.auth.schemas import EmailAddress
from tarazu.schemas import ApiModel


class StaffAssignment(ApiModel):
    role: Literal["manager", "cashier"]
    store_ids: Annotated[list[UUID], Field(min_length=1, max_length=1000)]
    can_edit_documents: bool


class InviteStaffRequest(StaffAssignment):
    email: EmailAddress


class StaffMemberResponse(ApiModel):
    id: UUID
    email: str
    # None until the invitation is accepted.
    name: str | None
    role: Role
    status: Literal[MembershipStatus, "expired"]
    store_ids: list[UUID]
    can_edit_documents: bool


class InvitationResponse(ApiModel):
    id: UUID
    business_name: str
    owner_email: str
    role: Role


class RedeemInvitationRequest(ApiModel):
    code: Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{8}$")]


class AcceptedInvitationResponse(ApiModel):
    business_id: UUID
    store_ids: list[UUID]
