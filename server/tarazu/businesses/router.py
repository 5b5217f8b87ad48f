from uuid import UUID

from fastapi import APIRouter

from tarazu.access.dependencies import ManageBusinessAccess
from tarazu.auth.dependencies import CurrentUserId
from tarazu.businesses import service
from tarazu.businesses.schemas import CreateBusinessRequest, CreateStoreRequest
from tarazu.dependencies import DatabaseSession

router = APIRouter(prefix="/businesses", tags=["businesses"])


@router.post("", status_code=204)
def create_business(
    body: CreateBusinessRequest, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    service.create_business(session, user_id, body)


@router.delete("/{business_id}", status_code=204)
def delete_business(access: ManageBusinessAccess, session: DatabaseSession) -> None:
    service.delete_business(session, access)


@router.post("/{business_id}/stores", status_code=204)
def create_store(
    body: CreateStoreRequest, access: ManageBusinessAccess, session: DatabaseSession
) -> None:
    service.create_store(session, access, body)


@router.delete("/{business_id}/stores/{store_id}", status_code=204)
def delete_store(store_id: UUID, access: ManageBusinessAccess, session: DatabaseSession) -> None:
    service.delete_store(session, access, store_id)
