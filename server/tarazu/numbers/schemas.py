from uuid import UUID

from pydantic import Field

from tarazu.records.businesses import FiscalYear, Prefix
from tarazu.records.enums import DocumentType
from tarazu.schemas import ApiModel

# The highest sequence that fits after a one-letter prefix.
MAX_START_NUMBER = 99_999_999


class ReserveNumbersRequest(ApiModel):
    request_id: UUID
    business_id: UUID
    device_id: UUID
    store_id: UUID
    document_type: DocumentType
    fiscal_year: FiscalYear


class NumberBlockResponse(ApiModel):
    first_number: int
    last_number: int


class UpdateSeriesRequest(ApiModel):
    """An omitted field keeps its value. The start number applies to the current fiscal year."""

    prefix: Prefix | None = None
    start_number: int | None = Field(default=None, ge=1, le=MAX_START_NUMBER)
