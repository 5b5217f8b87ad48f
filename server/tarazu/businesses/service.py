from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from tarazu.access.models import Membership
from tarazu.access.service import Access
from tarazu.auth.models import User
from tarazu.businesses.models import Business
from tarazu.businesses.schemas import CreateBusinessRequest, CreateStoreRequest
from tarazu.clock import get_time_ms
from tarazu.errors import ConflictError, NotFoundError
from tarazu.numbers.series import create_default_series
from tarazu.records.businesses import StaffNameFields, Store, StoreFields
from tarazu.records.service import insert_record, lock_business, update_record
from tarazu.staff.service import revoke_membership

FIRST_STORE_NAME = "Main"


def create_business(session: Session, user_id: UUID, body: CreateBusinessRequest) -> None:
    session.exec(
        insert(Business).values(id=body.id, owner_id=user_id, version=0).on_conflict_do_nothing()
    )
    business = lock_business(session, body.id)
    if business.owner_id != user_id:
        raise ConflictError(f"id {body.id} belongs to another business")
    is_repeated_request = business.version > 0
    if is_repeated_request:
        return

    user = session.get_one(User, user_id)
    membership = Membership(
        business_id=business.id,
        user_id=user_id,
        invite_email=user.email,
        role="owner",
        status="active",
        store_ids=[],
    )
    session.add(membership)
    insert_record(session, business, user_id, "business", business.id, body.profile)
    staff_name = StaffNameFields(user_id=user_id, name=user.display_name)
    insert_record(session, business, user_id, "staff_name", membership.id, staff_name)
    first_store = CreateStoreRequest(id=uuid4(), name=FIRST_STORE_NAME, address=None)
    _insert_store(session, business, first_store)
    session.commit()


def delete_business(session: Session, access: Access) -> None:
    mark_business_deleted(session, lock_business(session, access.business_id))
    session.commit()


def mark_business_deleted(session: Session, business: Business) -> None:
    """End every membership but keep the records, as CGST Act section 36 requires for 72 months."""
    business.deleted_at = get_time_ms()
    memberships = session.exec(select(Membership).where(Membership.business_id == business.id))
    for membership in memberships.all():
        revoke_membership(session, membership)


def create_store(session: Session, access: Access, body: CreateStoreRequest) -> None:
    business = lock_business(session, access.business_id)
    if session.get(Store, (business.id, body.id)) is None:
        _insert_store(session, business, body)
        session.commit()


def delete_store(session: Session, access: Access, store_id: UUID) -> None:
    business = lock_business(session, access.business_id)
    store = session.get(Store, (business.id, store_id))
    if store is None:
        raise NotFoundError(f"store_id {store_id} is not in business_id {business.id}")
    if store.deleted_at is not None:
        return
    other_active_store = session.exec(
        select(Store)
        .where(Store.business_id == business.id, Store.id != store_id)
        .where(Store.is_active, col(Store.deleted_at).is_(None))
    ).first()
    if other_active_store is None:
        raise ConflictError(f"store_id {store_id} is the last active store", "last_store")
    update_record(business, store, {"deleted_at": get_time_ms()})
    session.commit()


def _insert_store(session: Session, business: Business, store: CreateStoreRequest) -> None:
    fields = StoreFields(name=store.name, address=store.address, is_active=True, deleted_at=None)
    insert_record(session, business, business.owner_id, "store", store.id, fields)
    create_default_series(session, business, store.id)
