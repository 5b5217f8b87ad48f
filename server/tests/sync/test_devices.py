import pytest

from tarazu.sync.memberships import format_device_code
from tests.support.staff import add_staff_member, list_memberships


def get_device_code(member):
    [membership] = list_memberships(member.user, member.device_id)
    return membership["deviceCode"]


def test_a_device_keeps_its_code(owner):
    assert [get_device_code(owner), get_device_code(owner)] == ["01", "01"]


def test_each_device_of_a_business_has_its_own_code(owner):
    assert [get_device_code(owner), get_device_code(add_staff_member(owner))] == ["01", "02"]


@pytest.mark.parametrize(
    ("sequence", "expected"), [(35, "0Z"), (36, "10"), (1295, "ZZ"), (1296, None)]
)
def test_a_code_is_two_base_36_digits(sequence, expected):
    assert format_device_code(sequence) == expected
