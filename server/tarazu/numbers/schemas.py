from uuid import UUID

from tarazu.records.businesses import FiscalYear
from tarazu.records.enums import DocumentType
from tarazu.schemas import ApiModel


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
