from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import Session

from tarazu.mail import Mailer
from tarazu.settings import Settings


def open_session(request: Request) -> Iterator[Session]:
    """Services commit explicitly, so a response never acknowledges an uncommitted write."""
    with Session(request.app.state.engine, expire_on_commit=False) as session:
        yield session


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
