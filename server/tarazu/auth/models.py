from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from tarazu.schemas import Timestamp


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    created_at: Timestamp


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
