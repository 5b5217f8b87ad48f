from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator
from sqlmodel import Field

from tarazu.database import build_business_index
from tarazu.records.base import (
    ChildRow,
    RecordMetadata,
    RecordRow,
    build_child_constraints,
    build_record_constraints,
)
from tarazu.records.enums import DocumentType, RegistrationType, TemplateId, ZeroRateType
from tarazu.schemas import (
    ApiModel,
    BasisPoints,
    BusinessDate,
    FailFastList,
    Gstin,
    LongText,
    Name,
    OptionalTimestamp,
    Paise,
    Quantity,
    ShortText,
    SignedPaise,
    SignedQuantity,
    StateCode,
)

MAX_LINE_COUNT = 500
MAX_CHARGE_COUNT = 20
# CGST Rule 46(b).
MAX_NUMBER_LENGTH = 16

DocumentNumber = Annotated[
    str,
    StringConstraints(
        max_length=MAX_NUMBER_LENGTH, pattern=r"^[A-Z][A-Z0-9]{0,3}/[0-9]{2}-[0-9]{2}/[0-9]{4,}$"
    ),
]


def get_fiscal_year(date: BusinessDate) -> str:
    start_year = date.year if date.month >= 4 else date.year - 1
    return f"{start_year % 100:02d}-{(start_year + 1) % 100:02d}"


class TaxAmounts(ApiModel):
    taxable_paise: Paise
    cgst_paise: Paise
    sgst_paise: Paise
    igst_paise: Paise

    def get_total_paise(self) -> int:
        return self.taxable_paise + self.cgst_paise + self.sgst_paise + self.igst_paise


class DocumentLineFields(TaxAmounts):
    id: UUID
    item_id: UUID | None
    source_line_id: UUID | None
    description: Name
    hsn_sac: ShortText | None
    unit: Name
    is_service: bool
    quantity_milli: Quantity
    rate_paise: Paise
    price_includes_tax: bool
    discount_bps: BasisPoints
    tax_rate_bps: BasisPoints
    zero_rate_type: ZeroRateType
    line_discount_paise: Paise
    bill_discount_paise: Paise
    stock_change_milli: SignedQuantity


class DocumentChargeFields(TaxAmounts):
    id: UUID
    label: Name
    tax_rate_bps: BasisPoints


class DocumentContent(TaxAmounts):
    """The columns that merge as one group, together with `lines` and `charges`."""

    # New at each edit of this group. A walk-in payment counts only for its own revision.
    revision_id: UUID
    party_id: UUID | None
    party_name: ShortText | None
    party_address: LongText | None
    party_phone: ShortText | None
    party_gstin: Gstin | None
    party_state_code: StateCode | None
    business_name: Name
    business_legal_name: ShortText | None
    business_address: LongText | None
    business_gstin: Gstin | None
    business_state_code: StateCode
    business_registration_type: RegistrationType
    date: BusinessDate
    due_date: BusinessDate | None
    place_of_supply: StateCode
    is_gst: bool
    bill_discount_paise: Paise
    # Set when the bill discount was entered as a percentage.
    bill_discount_bps: BasisPoints | None
    round_off_paise: SignedPaise
    grand_total_paise: Paise


class DocumentColumns(DocumentContent):
    store_id: UUID
    type: DocumentType
    number: DocumentNumber
    source_document_id: UUID | None
    # The bill that a return or note corrects. It can predate the app.
    original_number: ShortText | None
    original_date: BusinessDate | None
    supplier_bill_number: ShortText | None
    supplier_bill_date: BusinessDate | None
    notes: LongText | None
    template_id: TemplateId
    cancelled_at: OptionalTimestamp
    cancel_reason: ShortText | None


class DocumentFields(DocumentColumns):
    lines: FailFastList[DocumentLineFields] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    charges: FailFastList[DocumentChargeFields] = Field(max_length=MAX_CHARGE_COUNT)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        parts = [*self.lines, *self.charges]
        for name in TaxAmounts.model_fields:
            if sum(getattr(part, name) for part in parts) != getattr(self, name):
                raise ValueError(f"{name} differs from the sum over lines and charges")
        if self.get_total_paise() + self.round_off_paise != self.grand_total_paise:
            raise ValueError("grand_total_paise differs from taxable value + tax + round-off")
        if self.number.split("/")[1] != get_fiscal_year(self.date):
            raise ValueError("date is outside the fiscal year of number")
        if len({line.id for line in self.lines}) != len(self.lines):
            raise ValueError("lines contains a duplicate id")
        return self


class Document(DocumentColumns, RecordRow, table=True):
    __tablename__ = "documents"
    __table_args__ = (
        *build_record_constraints("documents", "store_id"),
        build_business_index("ix_documents_number", "number", unique=True),
    )


class DocumentLine(DocumentLineFields, ChildRow, table=True):
    __tablename__ = "document_lines"
    __table_args__ = build_child_constraints("documents")


class DocumentCharge(DocumentChargeFields, ChildRow, table=True):
    __tablename__ = "document_charges"
    __table_args__ = build_child_constraints("documents")


class DocumentRecord(DocumentColumns, RecordMetadata):
    record_type: Literal["document"]
    lines: list[DocumentLineFields]
    charges: list[DocumentChargeFields]
