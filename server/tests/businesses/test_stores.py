from dev.sample_records import generate_id
from tarazu.records.businesses import Store
from tests.support.members import create_owner, create_store


def delete_store(owner, store_id):
    return owner.send_business_request("DELETE", f"/stores/{store_id}")


def test_a_repeated_request_creates_one_store(owner):
    body = {"id": generate_id(), "name": "Godown", "address": None}

    for _ in range(2):
        owner.send_business_request("POST", "/stores", json=body).raise_for_status()

    assert len(owner.pull_records("store")) == 2


def test_a_deleted_store_is_pulled_with_its_deletion_time(owner):
    store_id = create_store(owner)
    cursor = owner.pull_page()["cursor"]

    delete_store(owner, store_id)

    [store] = owner.pull_page(cursor)["records"]
    assert store["deletedAt"] is not None


def test_the_last_store_cannot_be_deleted(owner):
    delete_store(owner, create_store(owner)).raise_for_status()

    assert delete_store(owner, owner.store_id).json()["code"] == "last_store"


def test_the_last_active_store_cannot_be_deleted(session, owner):
    session.get_one(Store, (owner.business_id, create_store(owner))).is_active = False
    session.commit()

    assert delete_store(owner, owner.store_id).json()["code"] == "last_store"


def test_a_store_of_another_business_is_not_found(client, owner):
    assert delete_store(owner, create_store(create_owner(client))).status_code == 404
