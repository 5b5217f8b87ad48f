"""Per-field merge: the later timestamp wins, and on a tie the later arrival."""

from functools import cache
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from tarazu.records.base import Row
from tarazu.records.definitions import RecordDefinition
from tarazu.schemas import ApiModel
from tarazu.sync.rejections import ChangeRejectedError


def parse_patch_values(definition: RecordDefinition, values: dict[str, Any]) -> Row:
    """Key `values` by field name instead of JSON name."""
    field_names = _get_field_names_by_alias(definition.fields_model)
    if unknown_names := values.keys() - field_names.keys():
        raise ChangeRejectedError("invalid", f"Unknown field {min(unknown_names)[:50]!a}")
    return {field_names[alias]: value for alias, value in values.items()}


def validate_fields(definition: RecordDefinition, values: Row) -> ApiModel:
    try:
        return definition.fields_model.model_validate(values)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        location = ".".join(map(str, first_error["loc"])) or "record"
        raise ChangeRejectedError("invalid", f"{location}: {first_error['msg']}") from error


def merge_values(definition: RecordDefinition, stored: Row, values: Row, timestamp: int) -> Row:
    """Return `stored` with each field group of the validated `values` that wins at `timestamp`."""
    for name in definition.immutable_fields:
        if name in values and values[name] != stored[name]:
            raise ChangeRejectedError("invalid", f"{name} is immutable")

    created_at: int = stored["created_at"]
    field_timestamps: dict[str, int] = dict(stored["field_timestamps"])
    merged = stored | {"field_timestamps": field_timestamps}
    for group in _get_patched_groups(definition, values):
        clears_cancellation = "cancelled_at" in group and values["cancelled_at"] is None
        is_outdated = timestamp < field_timestamps.get(group[0], created_at)
        if not clears_cancellation and not is_outdated:
            merged.update({name: values[name] for name in group})
            field_timestamps.update(dict.fromkeys(group, timestamp))
    merged["updated_at"] = max(stored["updated_at"], timestamp)
    return merged


def _get_patched_groups(definition: RecordDefinition, values: Row) -> list[tuple[str, ...]]:
    groups = [group for group in definition.field_groups if not values.keys().isdisjoint(group)]
    grouped_names = {name for group in groups for name in group}
    if missing_names := grouped_names - values.keys():
        raise ChangeRejectedError("invalid", f"A field group lacks {sorted(missing_names)}")
    return [*groups, *((name,) for name in values.keys() - grouped_names)]


@cache
def _get_field_names_by_alias(model: type[ApiModel]) -> dict[str, str]:
    return {to_camel(name): name for name in model.model_fields}
