from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from tarazu.schemas import Timestamp

ProviderName = Literal["google", "apple"]


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    created_at: Timestamp


class UserIdentity(SQLModel, table=True):
    """A Google or Apple account. Its subject is stable, whereas its email can change."""

    __tablename__ = "user_identities"

    provider: ProviderName = Field(primary_key=True, sa_type=Text)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # Kept only to be revoked when the account is deleted.
    apple_refresh_token: str | None = None


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    failure_count: int
    expires_at: Timestamp


class UserSession(SQLModel, table=True):
    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    token_hash: str = Field(unique=True)
    # Issued by a refresh. It replaces token_hash on first use, so a lost response is harmless.
    next_token_hash: str | None = Field(default=None, unique=True)
    expires_at: Timestamp
