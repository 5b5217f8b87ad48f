from typing import Literal
from uuid import UUID

from tarazu.records.base import RecordMetadata, RecordRow, build_record_constraints
from tarazu.records.enums import LedgerType, PaymentDirection, PaymentMode
from tarazu.schemas import ApiModel, BusinessDate, OptionalTimestamp, Paise, ShortText


class PaymentFields(ApiModel):
    store_id: UUID
    party_id: UUID | None
    ledger_type: LedgerType
    direction: PaymentDirection
    amount_paise: Paise
    mode: PaymentMode
    date: BusinessDate
    reference: ShortText | None
    # Set on the payments of a document that has no party.
    walk_in_document_id: UUID | None
    walk_in_revision_id: UUID | None
    cancelled_at: OptionalTimestamp


class Payment(PaymentFields, RecordRow, table=True):
    __tablename__ = "payments"
    __table_args__ = build_record_constraints("payments", "store_id")


class PaymentRecord(PaymentFields, RecordMetadata):
    record_type: Literal["payment"]


class AllocationFields(ApiModel):
    store_id: UUID
    ledger_type: LedgerType
    # The credit (a payment or return) settles the debit (a bill, opening balance or refund).
    credit_id: UUID
    debit_id: UUID
    amount_paise: Paise
    cancelled_at: OptionalTimestamp


class Allocation(AllocationFields, RecordRow, table=True):
    __tablename__ = "allocations"
    __table_args__ = build_record_constraints("allocations", "store_id")


class AllocationRecord(AllocationFields, RecordMetadata):
    record_type: Literal["allocation"]
