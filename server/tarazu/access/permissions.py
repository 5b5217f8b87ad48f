"""The role-to-permission table. The app receives the resolved list with each membership."""

from enum import StrEnum
from typing import Literal

Role = Literal["owner", "manager", "cashier"]


class Permission(StrEnum):
    CREATE_SALES = "create_sales"
    EDIT_SALES = "edit_sales"
    MANAGE_CUSTOMERS = "manage_customers"
    # Suppliers, party groups, opening balances, and deleting a party.
    MANAGE_PARTIES = "manage_parties"
    CREATE_ITEMS = "create_items"
    EDIT_ITEMS = "edit_items"
    MANAGE_STOCK = "manage_stock"
    MANAGE_PURCHASES = "manage_purchases"
    MANAGE_EXPENSES = "manage_expenses"
    MANAGE_NUMBER_SERIES = "manage_number_series"
    VIEW_COSTS = "view_costs"
    # Reports, document history and staff names.
    VIEW_REPORTS = "view_reports"
    VIEW_STORE_NAMES = "view_store_names"
    ACCESS_ALL_STORES = "access_all_stores"
    MANAGE_BUSINESS = "manage_business"
    MANAGE_STAFF = "manage_staff"


_OWNER_ONLY = {Permission.ACCESS_ALL_STORES, Permission.MANAGE_BUSINESS, Permission.MANAGE_STAFF}

ROLE_PERMISSIONS: dict[Role, frozenset[Permission]] = {
    "owner": frozenset(Permission),
    "manager": frozenset(Permission) - _OWNER_ONLY,
    "cashier": frozenset(
        {Permission.CREATE_SALES, Permission.MANAGE_CUSTOMERS, Permission.CREATE_ITEMS}
    ),
}
