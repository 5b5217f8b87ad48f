"""Applies the changes of one push in memory, so a rejected change needs no savepoint."""

from dataclasses import dataclass, field
from uuid import UUID

from tarazu.access.service import Access
from tarazu.records.base import Row, build_creation_metadata
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType
from tarazu.sync.merge import merge_values, parse_patch_values, validate_fields
from tarazu.sync.rejections import ChangeRejectedError
from tarazu.sync.schemas import Change, RecordPatch
from tarazu.sync.write_access import require_deletion_access, require_write_access

RecordKey = tuple[RecordType, UUID]


def get_record_key(patch: RecordPatch) -> RecordKey | None:
    if patch.record_type not in RECORD_DEFINITIONS or patch.id is None:
        return None
    return patch.record_type, patch.id


@dataclass
class PushBatch:
    access: Access
    device_id: UUID
    server_time: int
    version: int
    rows: dict[RecordKey, Row]
    stored_keys: frozenset[RecordKey]
    store_ids: set[UUID]
    used_numbers: set[str]
    accepted_change_ids: set[UUID]
    changed_keys: set[RecordKey] = field(default_factory=set)
    log_rows: list[Row] = field(default_factory=list)

    def apply_change(self, change: Change) -> None:
        """Apply every record of `change`, or raise ChangeRejectedError and apply none."""
        if change.timestamp is None or not change.records:
            raise ChangeRejectedError("invalid", "timestamp is invalid or records is empty")
        # The cap stops a phone whose clock is in the future from winning every later merge.
        timestamp = min(change.timestamp, self.server_time)
        version = self.version + 1
        rows: dict[RecordKey, Row] = {}
        numbers: set[str] = set()
        log_rows: list[Row] = []

        for position, patch in enumerate(change.records):
            key = get_record_key(patch)
            if key is None or key in rows:
                raise ChangeRejectedError("invalid", f"records[{position}] is invalid or repeated")
            row, changed_fields = self._apply_patch(key, patch, timestamp)
            if patch.record_type == "document" and key not in self.rows:
                if row["number"] in self.used_numbers or row["number"] in numbers:
                    raise ChangeRejectedError("duplicate_number", f"{row['number']} is in use")
                numbers.add(row["number"])
            rows[key] = row | {"version": version, "synced_at": self.server_time}
            log_rows.append(
                {
                    "business_id": self.access.business_id,
                    "change_id": change.id,
                    "position": position,
                    "version": version,
                    "user_id": self.access.user_id,
                    "device_id": self.device_id,
                    "timestamp": timestamp,
                    "received_at": self.server_time,
                    "record_type": patch.record_type,
                    "record_id": patch.id,
                    "changed_fields": changed_fields,
                }
            )

        self.version = version
        self.rows.update(rows)
        self.changed_keys.update(rows)
        self.used_numbers.update(numbers)
        self.accepted_change_ids.add(change.id)
        self.log_rows.extend(log_rows)

    def _apply_patch(self, key: RecordKey, patch: RecordPatch, timestamp: int) -> tuple[Row, Row]:
        """Return the resulting row, and the patch's validated values as JSON for the log."""
        record_type, record_id = key
        definition = RECORD_DEFINITIONS[record_type]
        stored = self.rows.get(key)
        if stored is not None:
            require_write_access(self.access, record_type, stored, is_new=False)
        values = parse_patch_values(definition, patch.values)
        require_deletion_access(self.access, record_type, values, stored)
        fields = validate_fields(definition, (stored or {}) | values)
        if stored is None:
            row = fields.model_dump() | build_creation_metadata(
                self.access.business_id, record_id, self.access.user_id, timestamp
            )
        else:
            row = merge_values(
                definition, stored, fields.model_dump(include=set(values)), timestamp
            )
        require_write_access(self.access, record_type, row, is_new=stored is None)
        self._require_known_stores(row)
        return row, fields.model_dump(mode="json", by_alias=True, include=set(values))

    def _require_known_stores(self, row: Row) -> None:
        for name in ("store_id", "destination_store_id"):
            if row.get(name) is not None and row[name] not in self.store_ids:
                raise ChangeRejectedError("invalid", f"{name} is not a store of the business")
