"""Groups of the `members` fixture's keys."""

OWNER = {"owner"}
STORE_MANAGERS = OWNER | {"manager"}
STORE_EDITORS = STORE_MANAGERS | {"editing_cashier"}
STORE_MEMBERS = STORE_EDITORS | {"cashier"}
ALL_MANAGERS = STORE_MANAGERS | {"other_store_manager"}
ALL_MEMBERS = STORE_MEMBERS | ALL_MANAGERS | {"other_store_cashier"}
