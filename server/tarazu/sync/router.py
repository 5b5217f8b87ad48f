from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from tarazu.auth.dependencies import CurrentUserId
from tarazu.dependencies import DatabaseSession
from tarazu.schemas import ApiModel
from tarazu.sync import memberships, pull, push
from tarazu.sync.cursors import CURSOR_PATTERN
from tarazu.sync.limits import MAX_CONCURRENT_REQUESTS, MAX_PUSH_BODY_BYTES, MAX_RECORDS_PER_PAGE
from tarazu.sync.schemas import (
    MembershipsRequest,
    MembershipsResponse,
    PullResponse,
    PushRequest,
    PushResponse,
)


async def limit_concurrency() -> AsyncIterator[None]:
    """FastAPI applies max_concurrency for as long as this generator is open."""
    yield


CONCURRENCY_LIMIT = Depends(
    limit_concurrency, scope="function", max_concurrency=MAX_CONCURRENT_REQUESTS
)

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/memberships")
def refresh_memberships(
    body: MembershipsRequest, user_id: CurrentUserId, session: DatabaseSession
) -> MembershipsResponse:
    return memberships.refresh_memberships(session, user_id, body.device_id)


@router.post(
    "/push",
    response_model=PushResponse,
    dependencies=[CONCURRENCY_LIMIT],
    max_body_size=MAX_PUSH_BODY_BYTES,
)
def push_changes(body: PushRequest, user_id: CurrentUserId, session: DatabaseSession) -> Response:
    return _serialize_response(push.push_changes(session, user_id, body))


@router.get("/pull", response_model=PullResponse, dependencies=[CONCURRENCY_LIMIT])
def pull_records(
    business_id: Annotated[UUID, Query(alias="businessId")],
    user_id: CurrentUserId,
    session: DatabaseSession,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_RECORDS_PER_PAGE)] = MAX_RECORDS_PER_PAGE,
) -> Response:
    return _serialize_response(pull.pull_page(session, user_id, business_id, since, limit))


def _serialize_response(body: ApiModel) -> Response:
    """FastAPI would serialize `body` on the event loop, where a large one delays every request."""
    return Response(body.model_dump_json(by_alias=True), media_type="application/json")
