from string import ascii_uppercase, digits
from uuid import UUID

from sqlmodel import Session, col, func, select

from tarazu.access.models import Membership
from tarazu.access.service import resolve_access
from tarazu.clock import get_time_ms
from tarazu.records.service import lock_business
from tarazu.sync.models import Device
from tarazu.sync.schemas import MembershipResponse, MembershipsResponse

BASE_36_DIGITS = digits + ascii_uppercase


def refresh_memberships(session: Session, user_id: UUID, device_id: UUID) -> MembershipsResponse:
    """List the user's active memberships, registering `device_id` in each business."""
    memberships = session.exec(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.status == "active")
        .order_by(col(Membership.business_id))
    ).all()
    responses = []
    for membership in memberships:
        device = _register_device(session, membership.business_id, user_id, device_id)
        responses.append(
            MembershipResponse(
                business_id=membership.business_id,
                role=membership.role,
                permissions=sorted(resolve_access(membership, user_id).permissions),
                store_ids=membership.store_ids,
                device_code=format_device_code(device.sequence),
            )
        )
    return MembershipsResponse(memberships=responses, server_time=get_time_ms())


def format_device_code(sequence: int) -> str | None:
    high_digit, low_digit = divmod(sequence, 36)
    return BASE_36_DIGITS[high_digit] + BASE_36_DIGITS[low_digit] if high_digit < 36 else None


def _register_device(session: Session, business_id: UUID, user_id: UUID, device_id: UUID) -> Device:
    key = (business_id, user_id, device_id)
    if device := session.get(Device, key):
        return device
    lock_business(session, business_id)
    # A parallel request can register the device while this one waits for the lock.
    device = session.get(Device, key)
    if device is None:
        device_count = session.exec(
            select(func.count()).where(Device.business_id == business_id)
        ).one()
        device = Device(
            business_id=business_id, user_id=user_id, id=device_id, sequence=device_count + 1
        )
        session.add(device)
    session.commit()
    return device
