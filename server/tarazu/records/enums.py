"""Enumerations are text columns, so adding a value needs no migration."""

from typing import Annotated, Literal, get_args

from sqlalchemy import Text
from sqlmodel import Field

SalesDocumentType = Literal[
    "invoice",
    "quotation",
    "estimate",
    "proforma",
    "sales_order",
    "delivery_challan",
    "credit_note",
    "sales_return",
]
PurchaseDocumentType = Literal["purchase_bill", "purchase_order", "purchase_return", "debit_note"]

DocumentType = Annotated[Literal[SalesDocumentType, PurchaseDocumentType], Field(sa_type=Text)]
RegistrationType = Annotated[Literal["regular", "composition", "unregistered"], Field(sa_type=Text)]
TemplateId = Annotated[Literal["modern", "classic", "minimal", "bold"], Field(sa_type=Text)]
PartyType = Annotated[Literal["customer", "supplier", "both"], Field(sa_type=Text)]
ZeroRateType = Annotated[Literal["nil_rated", "exempt", "non_gst"], Field(sa_type=Text)]
LedgerType = Annotated[Literal["sales", "purchase"], Field(sa_type=Text)]
PaymentDirection = Annotated[Literal["in", "out"], Field(sa_type=Text)]
PaymentMode = Annotated[Literal["cash", "upi", "card", "bank", "cheque"], Field(sa_type=Text)]
StockEntryType = Annotated[
    Literal["opening", "damage", "count_correction", "transfer"], Field(sa_type=Text)
]
ReminderChannel = Annotated[Literal["sms", "share", "local"], Field(sa_type=Text)]
ReminderStatus = Annotated[Literal["queued", "sent", "failed"], Field(sa_type=Text)]

PURCHASE_DOCUMENT_TYPES = frozenset(get_args(PurchaseDocumentType))
