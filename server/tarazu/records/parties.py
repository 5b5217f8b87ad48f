from typing import Literal
from uuid import UUID

from sqlmodel import Field

from tarazu.records.base import RecordMetadata, RecordRow, build_record_constraints
from tarazu.records.enums import LedgerType, PartyType, ReminderChannel, ReminderStatus
from tarazu.schemas import (
    ApiModel,
    BusinessDate,
    Gstin,
    LongText,
    Name,
    OptionalTimestamp,
    ShortText,
    SignedPaise,
    StateCode,
    Timestamp,
)


class PartyFields(ApiModel):
    type: PartyType
    name: Name
    phone: ShortText | None
    email: ShortText | None
    gstin: Gstin | None
    state_code: StateCode | None
    address: LongText | None
    group_id: UUID | None
    credit_days: int = Field(ge=0, le=3650)
    deleted_at: OptionalTimestamp


class Party(PartyFields, RecordRow, table=True):
    __tablename__ = "parties"
    __table_args__ = build_record_constraints("parties")


class PartyRecord(PartyFields, RecordMetadata):
    record_type: Literal["party"]


class PartyGroupFields(ApiModel):
    name: Name
    deleted_at: OptionalTimestamp


class PartyGroup(PartyGroupFields, RecordRow, table=True):
    __tablename__ = "party_groups"
    __table_args__ = build_record_constraints("party_groups")


class PartyGroupRecord(PartyGroupFields, RecordMetadata):
    record_type: Literal["party_group"]


class OpeningBalanceFields(ApiModel):
    store_id: UUID
    party_id: UUID
    ledger_type: LedgerType
    date: BusinessDate
    # Positive when the party owes the business.
    amount_paise: SignedPaise


class OpeningBalance(OpeningBalanceFields, RecordRow, table=True):
    __tablename__ = "opening_balances"
    __table_args__ = build_record_constraints("opening_balances", "store_id")


class OpeningBalanceRecord(OpeningBalanceFields, RecordMetadata):
    record_type: Literal["opening_balance"]


class ReminderFields(ApiModel):
    store_id: UUID
    party_id: UUID
    document_id: UUID | None
    channel: ReminderChannel
    status: ReminderStatus
    sent_at: Timestamp


class Reminder(ReminderFields, RecordRow, table=True):
    __tablename__ = "reminders"
    __table_args__ = build_record_constraints("reminders", "store_id")


class ReminderRecord(ReminderFields, RecordMetadata):
    record_type: Literal["reminder"]
