"""The base model and the value types that API schemas and tables share."""

import datetime
from typing import Annotated, TypeVar

from pydantic import BaseModel, ConfigDict, FailFast, StringConstraints
from pydantic.alias_generators import to_camel
from sqlalchemy import BigInteger
from sqlmodel import Field

MAX_AMOUNT_PAISE = 10**12
MAX_NAME_LENGTH = 200
MAX_QUANTITY_MILLI = 10**12
MAX_TIMESTAMP_MS = 2**53 - 1


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and PostgreSQL, and camelCase in JSON.

    Only tables add SQLModel, whose Python constructor slows the validation of nested models.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # Keeps business data out of logged exceptions.
        hide_input_in_errors=True,
    )


_Element = TypeVar("_Element")
# Collecting an error for every element of a large invalid body takes many times its memory.
FailFastList = Annotated[list[_Element], FailFast()]

# PostgreSQL text columns cannot store NUL.
_WITHOUT_NUL = r"^[^\x00]*$"

Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=_WITHOUT_NUL)
]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=_WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=2000, pattern=_WITHOUT_NUL)]
StateCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{2}$")]
Gstin = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][0-9A-Z]Z[0-9A-Z]$")
]
ImageHash = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
BusinessDate = datetime.date

Paise = Annotated[int, Field(ge=0, le=MAX_AMOUNT_PAISE, sa_type=BigInteger)]
OptionalPaise = Annotated[int | None, Field(ge=0, le=MAX_AMOUNT_PAISE, sa_type=BigInteger)]
SignedPaise = Annotated[int, Field(ge=-MAX_AMOUNT_PAISE, le=MAX_AMOUNT_PAISE, sa_type=BigInteger)]
Quantity = Annotated[int, Field(ge=0, le=MAX_QUANTITY_MILLI, sa_type=BigInteger)]
OptionalQuantity = Annotated[int | None, Field(ge=0, le=MAX_QUANTITY_MILLI, sa_type=BigInteger)]
SignedQuantity = Annotated[
    int, Field(ge=-MAX_QUANTITY_MILLI, le=MAX_QUANTITY_MILLI, sa_type=BigInteger)
]
BasisPoints = Annotated[int, Field(ge=0, le=10_000)]
Timestamp = Annotated[int, Field(ge=0, le=MAX_TIMESTAMP_MS, sa_type=BigInteger)]
OptionalTimestamp = Annotated[int | None, Field(ge=0, le=MAX_TIMESTAMP_MS, sa_type=BigInteger)]
