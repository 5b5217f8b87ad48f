from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tarazu.access.dependencies import ViewReportsAccess
from tarazu.dependencies import DatabaseSession
from tarazu.history import service
from tarazu.history.schemas import RevisionPage

router = APIRouter(prefix="/businesses/{business_id}/documents", tags=["history"])

EndIndex = Annotated[int | None, Query(alias="endIndex", ge=1, lt=2**31)]


@router.get("/{document_id}/history")
def get_document_history(
    document_id: UUID,
    access: ViewReportsAccess,
    session: DatabaseSession,
    end_index: EndIndex = None,
) -> RevisionPage:
    return service.load_revision_page(session, access, document_id, end_index)
