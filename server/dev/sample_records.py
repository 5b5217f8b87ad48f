"""Valid push payloads, as JSON values, for tests and benchmarks."""

from itertools import count
from typing import Any
from uuid import uuid4

from pydantic.alias_generators import to_camel

from tarazu.clock import get_time_ms
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType

Json = dict[str, Any]

DATE = "2026-10-01"
FISCAL_YEAR = "26-27"
PURCHASE_PRICE_PAISE = 987_654_321

_sequences = count(1)


def generate_id() -> str:
    return str(uuid4())


def build_change(*records: Json, timestamp: int | None = None) -> Json:
    timestamp = get_time_ms() if timestamp is None else timestamp
    return {"id": generate_id(), "timestamp": timestamp, "records": list(records)}


def build_record(record_type: RecordType, store_id: str, **overrides: object) -> Json:
    """Return the patch that creates a record. Nullable fields default to None."""
    values = dict.fromkeys(map(to_camel, RECORD_DEFINITIONS[record_type].fields_model.model_fields))
    common_values = {"name": "Sample", "date": DATE, "storeId": store_id, "ledgerType": "sales"}
    values |= {name: value for name, value in common_values.items() if name in values}
    values |= _build_type_values(record_type) | overrides
    return {"recordType": record_type, "id": generate_id(), "values": values}


def build_update(record: Json, **values: object) -> Json:
    return {"recordType": record["recordType"], "id": record["id"], "values": values}


def build_walk_in_sale(store_id: str, **document_values: object) -> Json:
    """Return the change of a five-line invoice and its cash payment."""
    invoice = build_record("document", store_id, **build_document_lines(5), **document_values)
    payment = build_record(
        "payment",
        store_id,
        amountPaise=invoice["values"]["grandTotalPaise"],
        walkInDocumentId=invoice["id"],
        walkInRevisionId=invoice["values"]["revisionId"],
    )
    return build_change(invoice, payment)


def build_document_lines(line_count: int, **line_values: object) -> Json:
    """Return a document's `lines`, each of ₹100 plus 18% GST, and the totals that match them."""
    amounts = {"taxablePaise": 10_000, "cgstPaise": 900, "sgstPaise": 900, "igstPaise": 0}
    line = {
        "sourceLineId": None,
        "description": "Basmati Rice 5 kg",
        "hsnSac": "1006",
        "unit": "BAG",
        "isService": False,
        "quantityMilli": 1000,
        "ratePaise": 10_000,
        "priceIncludesTax": False,
        "discountBps": 0,
        "taxRateBps": 1800,
        "zeroRateType": "exempt",
        "lineDiscountPaise": 0,
        "billDiscountPaise": 0,
        "stockChangeMilli": -1000,
        **amounts,
        **line_values,
    }
    return {
        "lines": [
            {"id": generate_id(), "itemId": generate_id(), **line} for _ in range(line_count)
        ],
        "grandTotalPaise": sum(amounts.values()) * line_count,
        **{name: amount * line_count for name, amount in amounts.items()},
    }


def _build_type_values(record_type: RecordType) -> Json:
    match record_type:
        case "business":
            return {"stateCode": "27", "registrationType": "regular", "defaultTemplateId": "modern"}
        case "store":
            return {"isActive": True}
        case "staff_name":
            return {"userId": generate_id()}
        case "number_series":
            return {"documentType": "invoice", "prefix": "AB", "startNumber": 1}
        case "party":
            return {"type": "customer", "creditDays": 0}
        case "party_group" | "expense_category":
            return {}
        case "opening_balance":
            return {"partyId": generate_id(), "amountPaise": 10_000}
        case "item":
            return {
                "unit": "BAG",
                "isService": False,
                "salePricePaise": 10_000,
                "purchasePricePaise": PURCHASE_PRICE_PAISE,
                "priceIncludesTax": False,
                "taxRateBps": 1800,
                "zeroRateType": "exempt",
            }
        case "document":
            return _build_document_values()
        case "payment":
            return {"direction": "in", "amountPaise": 10_000, "mode": "cash"}
        case "allocation":
            return {"creditId": generate_id(), "debitId": generate_id(), "amountPaise": 10_000}
        case "stock_entry":
            line = {"id": generate_id(), "itemId": generate_id(), "quantityMilli": 1000}
            return {"type": "opening", "lines": [line | {"unitCostPaise": PURCHASE_PRICE_PAISE}]}
        case "expense":
            return {
                "categoryId": generate_id(),
                "mode": "cash",
                "isGst": False,
                "hasInputCredit": False,
                **dict.fromkeys(["amountPaise", "taxablePaise"], 10_000),
                **dict.fromkeys(["taxRateBps", "cgstPaise", "sgstPaise", "igstPaise"], 0),
            }
        case "reminder":
            return {"partyId": generate_id(), "channel": "sms", "status": "sent", "sentAt": 1}


def _build_document_values() -> Json:
    return {
        "type": "invoice",
        "number": f"S/{FISCAL_YEAR}/{next(_sequences):04d}",
        "revisionId": generate_id(),
        "businessName": "Gupta General Store",
        "businessStateCode": "27",
        "businessRegistrationType": "regular",
        "placeOfSupply": "27",
        "isGst": True,
        "billDiscountPaise": 0,
        "roundOffPaise": 0,
        "templateId": "modern",
        "charges": [],
        **build_document_lines(1),
    }
