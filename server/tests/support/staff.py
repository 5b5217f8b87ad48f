import re

from dev.sample_records import generate_id
from tests.support.members import Member
from tests.support.users import sign_in


def build_assignment(owner, role="cashier", store_ids=None, can_edit_documents=False):
    return {
        "role": role,
        "storeIds": [owner.store_id] if store_ids is None else store_ids,
        "canEditDocuments": can_edit_documents,
    }


def invite_staff(owner, email, **assignment):
    body = {"email": email} | build_assignment(owner, **assignment)
    return owner.send_business_request("POST", "/staff", json=body)


def read_invitation_code(client, email):
    mail = client.app.state.mailer.list_mail(email)[-1]
    return "".join(re.search(r"^(\w{4})-(\w{4})$", mail.body, re.MULTILINE).groups())


def redeem_invitation(user, code):
    return user.send_request("POST", "/invitations/redeem", json={"code": code})


def add_staff_member(owner, role="cashier", store_ids=None, can_edit_documents=False, user=None):
    """Return a member who works in the first of `store_ids`, by default the owner's store."""
    client = owner.user.client
    user = user or sign_in(client)
    store_ids = store_ids or [owner.store_id]
    invite_staff(
        owner, user.email, role=role, store_ids=store_ids, can_edit_documents=can_edit_documents
    ).raise_for_status()
    redeem_invitation(user, read_invitation_code(client, user.email)).raise_for_status()
    return Member(user, owner.business_id, store_ids[0])


def list_memberships(user, device_id=None):
    body = {"deviceId": device_id or generate_id()}
    response = user.send_request("POST", "/sync/memberships", json=body)
    return response.raise_for_status().json()["memberships"]


def list_staff(owner):
    return owner.send_business_request("GET", "/staff").raise_for_status().json()


def find_staff_entry(owner, email):
    return next((entry for entry in list_staff(owner) if entry["email"] == email), None)


def update_staff(owner, member, **assignment):
    """Replace the whole assignment: an omitted value takes `build_assignment`'s default."""
    path = f"/staff/{find_staff_entry(owner, member.user.email)['id']}"
    body = build_assignment(owner, **assignment)
    owner.send_business_request("PUT", path, json=body).raise_for_status()


def revoke_staff(owner, member):
    path = f"/staff/{find_staff_entry(owner, member.user.email)['id']}"
    owner.send_business_request("DELETE", path).raise_for_status()
