from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tarazu.auth.dependencies import CurrentUserId
from tarazu.dependencies import DatabaseSession
from tarazu.sync import memberships, pull, push
from tarazu.sync.cursors import CURSOR_PATTERN
from tarazu.sync.schemas import (
    MembershipsRequest,
    MembershipsResponse,
    PullResponse,
    PushRequest,
    PushResponse,
)

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/memberships")
def refresh_memberships(
    body: MembershipsRequest, user_id: CurrentUserId, session: DatabaseSession
) -> MembershipsResponse:
    return memberships.refresh_memberships(session, user_id, body.device_id)


@router.post("/push")
def push_changes(
    body: PushRequest, user_id: CurrentUserId, session: DatabaseSession
) -> PushResponse:
    return push.push_changes(session, user_id, body)


@router.get("/pull")
def pull_records(
    business_id: Annotated[UUID, Query(alias="businessId")],
    user_id: CurrentUserId,
    session: DatabaseSession,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=pull.MAX_PAGE_RECORD_COUNT)] = pull.MAX_PAGE_RECORD_COUNT,
) -> PullResponse:
    return pull.pull_page(session, user_id, business_id, since, limit)
