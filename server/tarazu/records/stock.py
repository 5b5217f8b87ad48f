from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator
from sqlmodel import Field

from tarazu.records.base import (
    ChildRow,
    RecordMetadata,
    RecordRow,
    build_child_constraints,
    build_record_constraints,
)
from tarazu.records.documents import MAX_LINE_COUNT
from tarazu.records.enums import StockEntryType
from tarazu.schemas import (
    ApiModel,
    BusinessDate,
    FailFastList,
    LongText,
    OptionalPaise,
    OptionalTimestamp,
    SignedQuantity,
)


class RedactedStockEntryLineFields(ApiModel):
    id: UUID
    item_id: UUID
    # The signed change at store_id. On a transfer, the positive quantity that moves.
    quantity_milli: SignedQuantity


class StockEntryLineFields(RedactedStockEntryLineFields):
    unit_cost_paise: OptionalPaise


class StockEntryHeader(ApiModel):
    store_id: UUID
    destination_store_id: UUID | None
    date: BusinessDate
    cancelled_at: OptionalTimestamp


class StockEntryColumns(StockEntryHeader):
    type: StockEntryType
    note: LongText | None


class StockEntryFields(StockEntryColumns):
    lines: FailFastList[StockEntryLineFields] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.type == "transfer") != (self.destination_store_id is not None):
            raise ValueError("destination_store_id must be set if and only if type is transfer")
        if self.destination_store_id == self.store_id:
            raise ValueError("destination_store_id must differ from store_id")
        if len({line.id for line in self.lines}) != len(self.lines):
            raise ValueError("lines contains a duplicate id")
        return self


class StockEntry(StockEntryColumns, RecordRow, table=True):
    __tablename__ = "stock_entries"
    __table_args__ = build_record_constraints("stock_entries", "store_id", "destination_store_id")


class StockEntryLine(StockEntryLineFields, ChildRow, table=True):
    __tablename__ = "stock_entry_lines"
    __table_args__ = build_child_constraints("stock_entries")


class StockEntryRecord(StockEntryFields, RecordMetadata):
    record_type: Literal["stock_entry"]


class RedactedStockEntryRecord(StockEntryHeader, RecordMetadata):
    """A stock entry without costs, or, with type `purchase`, a purchase document's quantities."""

    record_type: Literal["stock_entry"]
    type: StockEntryType | Literal["purchase"]
    lines: list[RedactedStockEntryLineFields]
