"""Which records a member may push."""

from tarazu.access.permissions import Permission
from tarazu.access.service import Access
from tarazu.records.base import Row
from tarazu.records.definitions import RecordType
from tarazu.records.enums import PURCHASE_DOCUMENT_TYPES
from tarazu.sync.rejections import ChangeRejectedError


def require_write_access(
    access: Access, record_type: RecordType, row: Row, *, is_new: bool
) -> None:
    permission = _get_write_permission(record_type, row, is_new=is_new)
    has_store = "store_id" not in row or access.has_store(row["store_id"])
    if permission is None or not access.has_permission(permission) or not has_store:
        raise ChangeRejectedError("forbidden", f"The membership cannot write this {record_type}")


def require_deletion_access(
    access: Access, record_type: RecordType, values: Row, stored: Row | None
) -> None:
    """Check the patch and not the row: a cashier can edit a party that another phone deleted."""
    stored_deleted_at = stored.get("deleted_at") if stored else None
    changes_deletion = values.get("deleted_at", stored_deleted_at) != stored_deleted_at
    if (
        record_type == "party"
        and changes_deletion
        and not access.has_permission(Permission.MANAGE_PARTIES)
    ):
        raise ChangeRejectedError("forbidden", "The membership cannot delete or restore a party")


def get_document_permission(document_type: str, *, is_new: bool) -> Permission:
    ledger_type = "purchase" if document_type in PURCHASE_DOCUMENT_TYPES else "sales"
    return _get_ledger_permission(ledger_type, is_new=is_new)


def _get_ledger_permission(ledger_type: str, *, is_new: bool) -> Permission:
    if ledger_type == "purchase":
        return Permission.MANAGE_PURCHASES
    return Permission.CREATE_SALES if is_new else Permission.EDIT_SALES


def _get_write_permission(record_type: RecordType, row: Row, *, is_new: bool) -> Permission | None:
    """Return None for a write that has its own route and is never pushed."""
    match record_type:
        case "business" | "store":
            return None if is_new else Permission.MANAGE_BUSINESS
        case "staff_name" | "number_series":
            return None
        case "party" if row["type"] != "supplier":
            return Permission.MANAGE_CUSTOMERS
        case "party" | "party_group" | "opening_balance":
            return Permission.MANAGE_PARTIES
        case "item" if is_new and row["purchase_price_paise"] is None:
            return Permission.CREATE_ITEMS
        case "item":
            return Permission.EDIT_ITEMS
        case "document":
            return get_document_permission(row["type"], is_new=is_new)
        case "payment" | "allocation":
            return _get_ledger_permission(row["ledger_type"], is_new=is_new)
        case "reminder":
            return _get_ledger_permission("sales", is_new=is_new)
        case "stock_entry":
            return Permission.MANAGE_STOCK
        case "expense" | "expense_category":
            return Permission.MANAGE_EXPENSES
