from typing import Literal

from tarazu.records.base import RecordMetadata, RecordRow, build_record_constraints
from tarazu.records.enums import ZeroRateType
from tarazu.schemas import (
    ApiModel,
    BasisPoints,
    ImageHash,
    Name,
    OptionalPaise,
    OptionalQuantity,
    OptionalTimestamp,
    Paise,
    ShortText,
)


class RedactedItemFields(ApiModel):
    name: Name
    sku: ShortText | None
    barcode: ShortText | None
    hsn_sac: ShortText | None
    category: ShortText | None
    unit: Name
    is_service: bool
    sale_price_paise: Paise
    price_includes_tax: bool
    mrp_paise: OptionalPaise
    tax_rate_bps: BasisPoints
    zero_rate_type: ZeroRateType
    low_stock_level_milli: OptionalQuantity
    image_hash: ImageHash | None
    deleted_at: OptionalTimestamp


class ItemFields(RedactedItemFields):
    purchase_price_paise: OptionalPaise


class Item(ItemFields, RecordRow, table=True):
    __tablename__ = "items"
    __table_args__ = build_record_constraints("items")


class ItemRecord(ItemFields, RecordMetadata):
    record_type: Literal["item"]


class RedactedItemRecord(RedactedItemFields, RecordMetadata):
    record_type: Literal["item"]
