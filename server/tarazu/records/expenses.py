from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from tarazu.records.base import RecordMetadata, RecordRow, build_record_constraints
from tarazu.records.documents import TaxAmounts
from tarazu.records.enums import PaymentMode
from tarazu.schemas import (
    ApiModel,
    BasisPoints,
    BusinessDate,
    Gstin,
    LongText,
    Name,
    OptionalTimestamp,
    Paise,
    ShortText,
)


class ExpenseAmounts(TaxAmounts):
    amount_paise: Paise
    is_gst: bool
    tax_rate_bps: BasisPoints
    has_input_credit: bool
    supplier_gstin: Gstin | None


class ExpenseFields(ExpenseAmounts):
    store_id: UUID
    category_id: UUID
    date: BusinessDate
    mode: PaymentMode
    note: LongText | None
    bill_number: ShortText | None
    cancelled_at: OptionalTimestamp

    @model_validator(mode="after")
    def check_total(self) -> Self:
        if self.get_total_paise() != self.amount_paise:
            raise ValueError("amount_paise differs from taxable value + tax")
        return self


class Expense(ExpenseFields, RecordRow, table=True):
    __tablename__ = "expenses"
    __table_args__ = build_record_constraints("expenses", "store_id")


class ExpenseRecord(ExpenseFields, RecordMetadata):
    record_type: Literal["expense"]


class ExpenseCategoryFields(ApiModel):
    name: Name
    deleted_at: OptionalTimestamp


class ExpenseCategory(ExpenseCategoryFields, RecordRow, table=True):
    __tablename__ = "expense_categories"
    __table_args__ = build_record_constraints("expense_categories")


class ExpenseCategoryRecord(ExpenseCategoryFields, RecordMetadata):
    record_type: Literal["expense_category"]
