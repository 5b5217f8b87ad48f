from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints
from sqlalchemy import UniqueConstraint

from tarazu.records.base import RecordMetadata, RecordRow, build_record_constraints
from tarazu.records.enums import DocumentType, RegistrationType, TemplateId
from tarazu.schemas import (
    ApiModel,
    BusinessDate,
    Gstin,
    ImageHash,
    LongText,
    Name,
    OptionalTimestamp,
    ShortText,
    StateCode,
)

FiscalYear = Annotated[str, StringConstraints(pattern=r"^[0-9]{2}-[0-9]{2}$")]
# X starts the per-device overflow series.
Prefix = Annotated[str, StringConstraints(pattern=r"^[A-WYZ][A-Z0-9]{0,3}$")]


class BusinessFields(ApiModel):
    name: Name
    legal_name: ShortText | None
    gstin: Gstin | None
    state_code: StateCode
    registration_type: RegistrationType
    address: LongText | None
    phone: ShortText | None
    upi_id: ShortText | None
    bank_name: ShortText | None
    bank_account_number: ShortText | None
    bank_ifsc: ShortText | None
    terms: LongText | None
    logo_image_hash: ImageHash | None
    signature_image_hash: ImageHash | None
    default_template_id: TemplateId
    books_locked_through: BusinessDate | None
    books_locked_at: OptionalTimestamp


class BusinessProfile(BusinessFields, RecordRow, table=True):
    """The synced part of a business. Its id equals its business_id."""

    __tablename__ = "business_profiles"
    __table_args__ = build_record_constraints("business_profiles")


class BusinessRecord(BusinessFields, RecordMetadata):
    record_type: Literal["business"]


class StoreFields(ApiModel):
    name: Name
    address: LongText | None
    is_active: bool
    deleted_at: OptionalTimestamp


class Store(StoreFields, RecordRow, table=True):
    __tablename__ = "stores"
    __table_args__ = build_record_constraints("stores")


class StoreRecord(StoreFields, RecordMetadata):
    record_type: Literal["store"]


class StaffNameFields(ApiModel):
    user_id: UUID
    name: Name


class StaffName(StaffNameFields, RecordRow, table=True):
    """Lets a phone resolve created_by offline. Its id is the membership's id."""

    __tablename__ = "staff_names"
    __table_args__ = build_record_constraints("staff_names")


class StaffNameRecord(StaffNameFields, RecordMetadata):
    record_type: Literal["staff_name"]


class NumberSeriesFields(ApiModel):
    store_id: UUID
    document_type: DocumentType
    prefix: Prefix
    # start_number applies to start_fiscal_year only; every other year starts at 1.
    start_number: int
    start_fiscal_year: FiscalYear | None


class NumberSeries(NumberSeriesFields, RecordRow, table=True):
    __tablename__ = "number_series"
    __table_args__ = (
        *build_record_constraints("number_series", "store_id"),
        UniqueConstraint("business_id", "store_id", "document_type"),
    )


class NumberSeriesRecord(NumberSeriesFields, RecordMetadata):
    record_type: Literal["number_series"]
