from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Column, Text, UniqueConstraint, Uuid
from sqlmodel import Field, SQLModel

from tarazu.access.permissions import Role
from tarazu.schemas import OptionalTimestamp

MembershipStatus = Literal["invited", "active", "revoked"]


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("business_id", "user_id"),)

    business_id: UUID = Field(foreign_key="businesses.id", primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", index=True)
    invite_email: str = Field(index=True)
    # Both are set only while the status is `invited`.
    invite_code_hash: str | None = Field(default=None, index=True)
    invite_expires_at: OptionalTimestamp = None
    role: Role = Field(sa_type=Text)
    status: MembershipStatus = Field(sa_type=Text)
    store_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    can_edit_documents: bool = False
    # The business version at which the role or stores last changed. Pull cursors carry it.
    scope_version: int = Field(default=0, sa_type=BigInteger)
