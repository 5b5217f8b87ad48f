import pytest

from tests.support.members import create_owner, create_store
from tests.support.staff import add_staff_member, revoke_staff


@pytest.fixture(scope="module")
def members(client):
    """Every kind of caller for one business, whose first store the tests use."""
    owner = create_owner(client)
    other_store_ids = [create_store(owner)]
    revoked_manager = add_staff_member(owner, "manager")
    revoke_staff(owner, revoked_manager)
    return {
        "owner": owner,
        "manager": add_staff_member(owner, "manager"),
        "editing_cashier": add_staff_member(owner, can_edit_documents=True),
        "cashier": add_staff_member(owner),
        "other_store_manager": add_staff_member(owner, "manager", other_store_ids),
        "other_store_cashier": add_staff_member(
            owner, "cashier", other_store_ids, can_edit_documents=True
        ),
        "revoked_manager": revoked_manager,
        "other_business_owner": create_owner(client),
    }
