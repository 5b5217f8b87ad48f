from sqlmodel import Session, func, select

from tarazu.errors import ConflictError, NotFoundError
from tarazu.numbers.models import NumberBlock
from tarazu.numbers.schemas import NumberBlockResponse, ReserveNumbersRequest
from tarazu.numbers.series import get_max_sequence, get_start_number
from tarazu.records.businesses import NumberSeries

BLOCK_SIZE = 20


def reserve_number_block(session: Session, body: ReserveNumbersRequest) -> NumberBlockResponse:
    series = _lock_series(session, body)
    block = session.get(NumberBlock, (body.business_id, body.device_id, body.request_id))
    if block is None:
        first_number = get_next_unreserved_number(session, series, body.fiscal_year)
        max_sequence = get_max_sequence(series.prefix)
        if first_number > max_sequence:
            message = f"Prefix {series.prefix} has no sequence above {max_sequence}"
            raise ConflictError(message, "series_exhausted")
        block = NumberBlock(
            business_id=body.business_id,
            device_id=body.device_id,
            request_id=body.request_id,
            series_id=series.id,
            fiscal_year=body.fiscal_year,
            first_number=first_number,
            last_number=min(first_number + BLOCK_SIZE - 1, max_sequence),
        )
        session.add(block)
        session.commit()
    return NumberBlockResponse.model_validate(block)


def get_next_unreserved_number(session: Session, series: NumberSeries, fiscal_year: str) -> int:
    last_reserved_number = session.exec(
        select(func.coalesce(func.max(NumberBlock.last_number), 0)).where(
            NumberBlock.business_id == series.business_id,
            NumberBlock.series_id == series.id,
            NumberBlock.fiscal_year == fiscal_year,
        )
    ).one()
    return max(last_reserved_number + 1, get_start_number(series, fiscal_year))


def _lock_series(session: Session, body: ReserveNumbersRequest) -> NumberSeries:
    series = session.exec(
        select(NumberSeries)
        .where(
            NumberSeries.business_id == body.business_id,
            NumberSeries.store_id == body.store_id,
            NumberSeries.document_type == body.document_type,
        )
        .with_for_update(key_share=True)
    ).first()
    if series is None:
        raise NotFoundError(f"store_id {body.store_id} has no {body.document_type} series")
    return series
