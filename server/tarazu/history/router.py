from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tarazu.access.dependencies import create_access_dependency
from tarazu.access.permissions import Permission
from tarazu.access.service import Access
from tarazu.dependencies import DatabaseSession
from tarazu.history import service
from tarazu.history.schemas import RevisionPage

router = APIRouter(prefix="/businesses/{business_id}/documents", tags=["history"])

ReportAccess = Annotated[Access, Depends(create_access_dependency(Permission.VIEW_REPORTS))]
EndIndex = Annotated[int | None, Query(alias="endIndex", ge=1, lt=2**31)]


@router.get("/{document_id}/history")
def get_document_history(
    document_id: UUID, access: ReportAccess, session: DatabaseSession, end_index: EndIndex = None
) -> RevisionPage:
    return service.load_revision_page(session, access, document_id, end_index)
