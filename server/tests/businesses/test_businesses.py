from tarazu.records.businesses import BusinessProfile
from tests.support.members import BUSINESS_PROFILE
from tests.support.staff import add_staff_member, list_memberships
from tests.support.users import sign_in


def post_business(user, business_id):
    body = {"id": business_id, "profile": BUSINESS_PROFILE}
    return user.send_request("POST", "/businesses", json=body)


def test_a_new_business_has_a_main_store(owner):
    assert [store["name"] for store in owner.pull_records("store")] == ["Main"]


def test_a_repeated_request_creates_nothing(owner):
    records = owner.pull_page()["records"]

    post_business(owner.user, owner.business_id).raise_for_status()

    assert owner.pull_page()["records"] == records


def test_another_user_cannot_claim_a_business_id(client, owner):
    assert post_business(sign_in(client), owner.business_id).status_code == 409


def test_deleting_a_business_ends_every_membership(owner):
    cashier = add_staff_member(owner)

    owner.send_business_request("DELETE")

    assert list_memberships(owner.user) == list_memberships(cashier.user) == []


def test_deleting_a_business_keeps_its_records(session, owner):
    owner.send_business_request("DELETE").raise_for_status()

    assert session.get(BusinessProfile, (owner.business_id, owner.business_id)) is not None
