"""How each record type is stored, validated and merged."""

from dataclasses import dataclass, field
from typing import Literal

from tarazu.records import businesses, documents, expenses, items, parties, payments, stock
from tarazu.records.base import ChildRow, RecordMetadata, RecordRow
from tarazu.schemas import ApiModel

RecordType = Literal[
    "business",
    "store",
    "staff_name",
    "number_series",
    "party",
    "party_group",
    "opening_balance",
    "item",
    "document",
    "payment",
    "allocation",
    "stock_entry",
    "expense",
    "expense_category",
    "reminder",
]


@dataclass(frozen=True)
class RecordDefinition:
    table_model: type[RecordRow]
    fields_model: type[ApiModel]
    response_model: type[RecordMetadata]
    child_models: dict[str, type[ChildRow]] = field(default_factory=dict)
    # Fields that a push cannot change after creation.
    immutable_fields: tuple[str, ...] = ()
    # Fields that must agree, so they are sent and merged together.
    field_groups: tuple[tuple[str, ...], ...] = ()


RECORD_DEFINITIONS: dict[RecordType, RecordDefinition] = {
    "business": RecordDefinition(
        businesses.BusinessProfile,
        businesses.BusinessFields,
        businesses.BusinessRecord,
        field_groups=(
            ("gstin", "state_code", "registration_type"),
            ("bank_name", "bank_account_number", "bank_ifsc"),
            ("books_locked_through", "books_locked_at"),
        ),
    ),
    "store": RecordDefinition(
        businesses.Store,
        businesses.StoreFields,
        businesses.StoreRecord,
        immutable_fields=("deleted_at",),
    ),
    "staff_name": RecordDefinition(
        businesses.StaffName, businesses.StaffNameFields, businesses.StaffNameRecord
    ),
    "number_series": RecordDefinition(
        businesses.NumberSeries, businesses.NumberSeriesFields, businesses.NumberSeriesRecord
    ),
    "party": RecordDefinition(
        parties.Party,
        parties.PartyFields,
        parties.PartyRecord,
        field_groups=(("gstin", "state_code"),),
    ),
    "party_group": RecordDefinition(
        parties.PartyGroup, parties.PartyGroupFields, parties.PartyGroupRecord
    ),
    "opening_balance": RecordDefinition(
        parties.OpeningBalance,
        parties.OpeningBalanceFields,
        parties.OpeningBalanceRecord,
        immutable_fields=("store_id", "party_id", "ledger_type"),
    ),
    "item": RecordDefinition(
        items.Item,
        items.ItemFields,
        items.ItemRecord,
        field_groups=(("sale_price_paise", "price_includes_tax"),),
    ),
    "document": RecordDefinition(
        documents.Document,
        documents.DocumentFields,
        documents.DocumentRecord,
        child_models={"lines": documents.DocumentLine, "charges": documents.DocumentCharge},
        immutable_fields=("store_id", "type", "number", "source_document_id"),
        field_groups=(
            (*documents.DocumentContent.model_fields, "lines", "charges"),
            ("cancelled_at", "cancel_reason"),
        ),
    ),
    "payment": RecordDefinition(
        payments.Payment,
        payments.PaymentFields,
        payments.PaymentRecord,
        immutable_fields=(
            "store_id",
            "direction",
            "ledger_type",
            "walk_in_document_id",
            "walk_in_revision_id",
        ),
        field_groups=(("party_id", "amount_paise"),),
    ),
    "allocation": RecordDefinition(
        payments.Allocation,
        payments.AllocationFields,
        payments.AllocationRecord,
        immutable_fields=("store_id", "ledger_type", "credit_id", "debit_id"),
    ),
    "stock_entry": RecordDefinition(
        stock.StockEntry,
        stock.StockEntryFields,
        stock.StockEntryRecord,
        child_models={"lines": stock.StockEntryLine},
        immutable_fields=("store_id", "destination_store_id", "type"),
    ),
    "expense": RecordDefinition(
        expenses.Expense,
        expenses.ExpenseFields,
        expenses.ExpenseRecord,
        immutable_fields=("store_id",),
        field_groups=(tuple(expenses.ExpenseAmounts.model_fields),),
    ),
    "expense_category": RecordDefinition(
        expenses.ExpenseCategory, expenses.ExpenseCategoryFields, expenses.ExpenseCategoryRecord
    ),
    "reminder": RecordDefinition(
        parties.Reminder,
        parties.ReminderFields,
        parties.ReminderRecord,
        immutable_fields=("store_id",),
    ),
}
