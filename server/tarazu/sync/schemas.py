from typing import Annotated, Any, Literal, TypeVar
from uuid import UUID

from pydantic import SerializeAsAny, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.json_schema import SkipJsonSchema
from sqlmodel import Field

from tarazu.access.permissions import Permission, Role
from tarazu.records import businesses, documents, expenses, items, parties, payments, stock
from tarazu.schemas import ApiModel, FailFastList, Timestamp
from tarazu.sync.limits import MAX_CHANGES_PER_PUSH

SyncRecord = (
    documents.DocumentRecord
    | payments.PaymentRecord
    | payments.AllocationRecord
    | items.ItemRecord
    | items.RedactedItemRecord
    | stock.StockEntryRecord
    | stock.RedactedStockEntryRecord
    | parties.PartyRecord
    | parties.PartyGroupRecord
    | parties.OpeningBalanceRecord
    | parties.ReminderRecord
    | expenses.ExpenseRecord
    | expenses.ExpenseCategoryRecord
    | businesses.BusinessRecord
    | businesses.StoreRecord
    | businesses.StaffNameRecord
    | businesses.NumberSeriesRecord
)

RejectionCode = Literal["forbidden", "invalid", "duplicate_number"]


def _validate_or_discard(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


_Value = TypeVar("_Value")
# An invalid value becomes None, which rejects its change instead of the whole request.
NoneIfInvalid = Annotated[_Value | SkipJsonSchema[None], WrapValidator(_validate_or_discard)]


class RecordPatch(ApiModel):
    """`record_type` and `values` are validated per change, so an invalid one is rejected alone."""

    record_type: str
    id: NoneIfInvalid[UUID]
    values: dict[str, Any]


class Change(ApiModel):
    id: UUID
    timestamp: NoneIfInvalid[Timestamp]
    records: FailFastList[RecordPatch]


class PushRequest(ApiModel):
    business_id: UUID
    device_id: UUID
    changes: FailFastList[Change] = Field(max_length=MAX_CHANGES_PER_PUSH)


class Rejection(ApiModel):
    code: RejectionCode
    message: str


class ChangeResult(ApiModel):
    change_id: UUID
    status: Literal["accepted", "duplicate", "rejected"]
    rejection: Rejection | None
    # Parallel to the change's records; null for one that is absent or hidden from the member.
    records: list[SerializeAsAny[SyncRecord | None]]


class PushResponse(ApiModel):
    results: list[ChangeResult]
    server_time: Timestamp


class PullResponse(ApiModel):
    # The cursor is no longer valid, and this page is the first of a new download.
    reset: bool
    # The cause of the reset is a restored backup, so the phone can hold records that it lacks.
    restored: bool
    # SerializeAsAny uses each record's own class, instead of trying every model of the union.
    records: list[SerializeAsAny[SyncRecord]]
    cursor: str
    # More pages follow while version < latest_version.
    version: int
    latest_version: int
    server_time: Timestamp


class MembershipsRequest(ApiModel):
    device_id: UUID


class MembershipResponse(ApiModel):
    business_id: UUID
    role: Role
    permissions: list[Permission]
    store_ids: list[UUID]
    # Null after a business has used all two-character codes.
    device_code: str | None


class MembershipsResponse(ApiModel):
    memberships: list[MembershipResponse]
    server_time: Timestamp
