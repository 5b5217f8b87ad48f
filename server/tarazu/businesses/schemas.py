"""The phone chooses the id of a new business or store, so a retried request creates one."""

from uuid import UUID

from tarazu.records.businesses import BusinessFields
from tarazu.schemas import ApiModel, LongText, Name


class CreateBusinessRequest(ApiModel):
    id: UUID
    profile: BusinessFields


class CreateStoreRequest(ApiModel):
    id: UUID
    name: Name
    address: LongText | None
