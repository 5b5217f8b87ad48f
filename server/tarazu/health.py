from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tarazu.dependencies import DatabaseSession
from tarazu.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    session.exec(select(1)).one()
    return HealthResponse(status="ok")
