"""Which records a member receives, and in which form. Push results and pulls both use this."""

from typing import cast

from tarazu.access.permissions import Permission
from tarazu.access.service import Access
from tarazu.records.base import RecordMetadata, Row
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType
from tarazu.records.enums import PURCHASE_DOCUMENT_TYPES
from tarazu.records.items import RedactedItemRecord
from tarazu.records.stock import RedactedStockEntryRecord
from tarazu.sync.schemas import SyncRecord

_REDACTED_MODELS: dict[RecordType, type[RecordMetadata]] = {
    "item": RedactedItemRecord,
    "stock_entry": RedactedStockEntryRecord,
}


def build_visible_record(access: Access, record_type: RecordType, row: Row) -> SyncRecord | None:
    if not (access.is_active and _has_row_store(access, row)):
        return None
    if _is_purchase_document(record_type, row) and not access.has_permission(
        Permission.MANAGE_PURCHASES
    ):
        return _redact_purchase_document(row)
    permission = _get_read_permission(access, record_type, row)
    if permission is not None and not access.has_permission(permission):
        return None
    model = RECORD_DEFINITIONS[record_type].response_model
    if not access.has_permission(Permission.VIEW_COSTS):
        model = _REDACTED_MODELS.get(record_type, model)
    return cast(SyncRecord, model.model_validate(row | {"record_type": record_type}))


def _has_row_store(access: Access, row: Row) -> bool:
    return (
        "store_id" not in row
        or access.has_store(row["store_id"])
        or access.has_store(row.get("destination_store_id"))
    )


def _is_purchase_document(record_type: RecordType, row: Row) -> bool:
    return record_type == "document" and row["type"] in PURCHASE_DOCUMENT_TYPES


def _get_read_permission(access: Access, record_type: RecordType, row: Row) -> Permission | None:
    """Return None for a record that every member of its store receives."""
    match record_type:
        case "store" if not access.has_store(row["id"]):
            return Permission.VIEW_STORE_NAMES
        case "staff_name":
            return Permission.VIEW_REPORTS
        case "opening_balance" | "payment" | "allocation" if row["ledger_type"] == "purchase":
            return Permission.MANAGE_PURCHASES
        case "expense" | "expense_category":
            return Permission.MANAGE_EXPENSES
        case _:
            return None


def _redact_purchase_document(row: Row) -> RedactedStockEntryRecord | None:
    if row["type"] == "purchase_order":
        return None
    lines = [
        {"id": line["id"], "item_id": line["item_id"], "quantity_milli": line["stock_change_milli"]}
        for line in row["lines"]
        if line["item_id"] is not None and line["stock_change_milli"] != 0
    ]
    stock_fields = {
        "record_type": "stock_entry",
        "type": "purchase",
        "destination_store_id": None,
        "lines": lines,
    }
    return RedactedStockEntryRecord.model_validate(row | stock_fields)
