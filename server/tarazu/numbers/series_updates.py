from uuid import UUID

from sqlmodel import Session

from tarazu.access.service import Access
from tarazu.clock import get_business_date
from tarazu.errors import ConflictError, NotFoundError
from tarazu.numbers.blocks import get_next_unreserved_number
from tarazu.numbers.models import PrefixClaim
from tarazu.numbers.schemas import UpdateSeriesRequest
from tarazu.numbers.series import get_max_sequence, get_start_number
from tarazu.records.businesses import NumberSeries
from tarazu.records.documents import get_fiscal_year
from tarazu.records.service import lock_business, update_record


def update_series(
    session: Session, access: Access, series_id: UUID, body: UpdateSeriesRequest
) -> None:
    business = lock_business(session, access.business_id)
    series = session.get(
        NumberSeries, (business.id, series_id), with_for_update={"key_share": True}
    )
    if series is None:
        raise NotFoundError(f"series_id {series_id} is not in business_id {business.id}")
    access.require_store(series.store_id)

    fiscal_year = get_fiscal_year(get_business_date())
    if body.prefix is not None:
        _claim_prefix(session, series, body.prefix)
        update_record(business, series, {"prefix": body.prefix})
    if body.start_number is not None:
        _require_raised_start(series, fiscal_year, body.start_number)
        start = {"start_number": body.start_number, "start_fiscal_year": fiscal_year}
        update_record(business, series, start)
    _require_remaining_numbers(session, series, fiscal_year)
    session.commit()


def _claim_prefix(session: Session, series: NumberSeries, prefix: str) -> None:
    claim = session.get(PrefixClaim, (series.business_id, prefix))
    if claim is None:
        session.add(PrefixClaim(business_id=series.business_id, prefix=prefix, series_id=series.id))
    elif claim.series_id != series.id:
        raise ConflictError(f"prefix {prefix} belongs to another series", "prefix_taken")


def _require_raised_start(series: NumberSeries, fiscal_year: str, start_number: int) -> None:
    current_start_number = get_start_number(series, fiscal_year)
    if start_number < current_start_number:
        message = f"start_number {start_number} is below the current {current_start_number}"
        raise ConflictError(message, "start_lowered")


def _require_remaining_numbers(session: Session, series: NumberSeries, fiscal_year: str) -> None:
    sequence = get_next_unreserved_number(session, series, fiscal_year)
    if sequence > get_max_sequence(series.prefix):
        message = f"prefix {series.prefix} with sequence {sequence} exceeds MAX_NUMBER_LENGTH"
        raise ConflictError(message, "number_too_long")
