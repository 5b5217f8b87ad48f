from uuid import UUID

from tarazu.records.documents import DocumentFields
from tarazu.schemas import ApiModel, Timestamp


class DocumentRevision(ApiModel):
    """One logged change, and the document as that change left it."""

    change_id: UUID
    user_name: str | None
    # When the user made the change. received_at is later if the phone was offline.
    timestamp: Timestamp
    received_at: Timestamp
    document: DocumentFields


class RevisionPage(ApiModel):
    # Oldest first.
    revisions: list[DocumentRevision]
    # The index of revisions[0] in the whole history. Send it as endIndex for the earlier page.
    start_index: int
    # The document before revisions[0]. Null when that revision created it.
    previous_document: DocumentFields | None
