from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from tarazu.mail import Mailer
from tarazu.settings import Settings

# Fewer than AnyIO's 40 threads. Otherwise requests that wait for a pooled connection can occupy
# every thread, while the requests that hold the connections wait for a thread.
MAX_OPEN_SESSION_COUNT = 32


async def open_session(request: Request) -> AsyncIterator[Session]:
    """Services commit explicitly, so a response never acknowledges an uncommitted write."""
    with Session(request.app.state.engine, expire_on_commit=False) as session:
        try:
            yield session
        finally:
            # Only a rollback blocks, so only then does closing need a thread.
            if session.in_transaction():
                await run_in_threadpool(session.close)


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


async def get_client_address(request: Request) -> str:
    """Return an IPv6 client's /64 network, since one subscriber can use any address in it."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=MAX_OPEN_SESSION_COUNT)
]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
