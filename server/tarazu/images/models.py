from uuid import UUID

from sqlmodel import Field, SQLModel


class Image(SQLModel, table=True):
    """Immutable: `hash` is the SHA-256 of `content`."""

    __tablename__ = "images"

    business_id: UUID = Field(primary_key=True, foreign_key="businesses.id")
    hash: str = Field(primary_key=True)
    mime_type: str
    content: bytes
