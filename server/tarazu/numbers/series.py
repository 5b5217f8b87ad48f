from collections.abc import Container
from itertools import chain, product
from string import ascii_uppercase
from uuid import UUID, uuid4

from sqlmodel import Session, select

from tarazu.businesses.models import Business
from tarazu.errors import ConflictError
from tarazu.numbers.models import PrefixClaim
from tarazu.records.businesses import NumberSeries, NumberSeriesFields
from tarazu.records.documents import MAX_NUMBER_LENGTH
from tarazu.records.enums import DocumentType
from tarazu.records.service import insert_record

DEFAULT_PREFIXES: dict[DocumentType, str] = {
    "invoice": "INV",
    "quotation": "QT",
    "estimate": "EST",
    "proforma": "PI",
    "sales_order": "SO",
    "delivery_challan": "DC",
    "credit_note": "CN",
    "sales_return": "SR",
    "purchase_bill": "PB",
    "purchase_order": "PO",
    "purchase_return": "PR",
    "debit_note": "DN",
}


def get_max_sequence(prefix: str) -> int:
    digit_count = MAX_NUMBER_LENGTH - len(f"{prefix}/YY-YY/")
    return int("9" * digit_count)


def get_start_number(series: NumberSeries, fiscal_year: str) -> int:
    return series.start_number if series.start_fiscal_year == fiscal_year else 1


def create_default_series(session: Session, business: Business, store_id: UUID) -> None:
    claimed_prefixes = set(
        session.exec(select(PrefixClaim.prefix).where(PrefixClaim.business_id == business.id))
    )
    for document_type, default_prefix in DEFAULT_PREFIXES.items():
        series_id = uuid4()
        fields = NumberSeriesFields(
            store_id=store_id,
            document_type=document_type,
            prefix=_find_unclaimed_prefix(default_prefix, claimed_prefixes),
            start_number=1,
            start_fiscal_year=None,
        )
        insert_record(session, business, business.owner_id, "number_series", series_id, fields)
        session.add(PrefixClaim(business_id=business.id, prefix=fields.prefix, series_id=series_id))


def _find_unclaimed_prefix(default_prefix: str, claimed_prefixes: Container[str]) -> str:
    """Try INV, then IN2 to IN99, then INAA to INZZ."""
    suffixes = chain(map(str, range(2, 100)), map("".join, product(ascii_uppercase, repeat=2)))
    for prefix in chain([default_prefix], (default_prefix[:2] + suffix for suffix in suffixes)):
        if prefix not in claimed_prefixes:
            return prefix
    raise ConflictError(f"Every prefix derived from {default_prefix} is claimed", "store_limit")
