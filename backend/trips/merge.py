"""The merge rule. contracts/merge-cases.json keeps it equal to the app's implementation.

A record's fields form groups, each with a timestamp of its own, so that moving a block does not
undo a concurrent edit of its text. The later timestamp wins its group; `stored` wins a tie.
"""

from typing import Any

from trips.models import BlockKind

# Column values by model attribute name, as returned by `QuerySet.values()`.
Record = dict[str, Any]

TRIP_GROUPS = {
    "updated_at": ["title", "cover_emoji"],
    "dates_updated_at": ["start_date", "end_date"],
}
OWNER_TRIP_GROUPS = {**TRIP_GROUPS, "deletion_updated_at": ["deleted_at"]}
DAY_GROUPS = {
    "updated_at": ["label"],
    "position_updated_at": ["date", "sort_index"],
}
BLOCK_GROUPS = {
    "updated_at": ["payload", "updated_by_id", "device_id", "version_vector"],
    "position_updated_at": ["sort_index"],
    "day_id_updated_at": ["day_id"],
    "pin_updated_at": ["pinned"],
}


def merge_trip(stored: Record, incoming: Record, *, is_owner: bool) -> Record:
    return _merge_groups(stored, incoming, OWNER_TRIP_GROUPS if is_owner else TRIP_GROUPS)


def merge_day(stored: Record, incoming: Record) -> Record:
    return _merge_groups(stored, incoming, DAY_GROUPS)


def merge_block(stored: Record, incoming: Record) -> Record:
    merged = _merge_groups(stored, incoming, BLOCK_GROUPS)
    if merged["kind"] == BlockKind.CHECKLIST:
        merged["payload"] = _merge_checks(merged["payload"], stored["payload"], incoming["payload"])
    return merged


def _merge_groups(stored: Record, incoming: Record, groups: dict[str, list[str]]) -> Record:
    merged = dict(stored)
    for timestamp_field, fields in groups.items():
        if incoming[timestamp_field] > stored[timestamp_field]:
            merged.update({field: incoming[field] for field in [timestamp_field, *fields]})
    return merged


def _merge_checks(winner: Record, stored: Record, incoming: Record) -> Record:
    """Give each item of the `winner` payload its latest `done` value from either payload."""
    latest_checks: dict[str, Record] = {}
    for item in [*stored["items"], *incoming["items"]]:
        latest = latest_checks.get(item["id"])
        # Timestamps in a payload have one fixed-width UTC format, so they compare as strings.
        if latest is None or item["doneUpdatedAt"] > latest["doneUpdatedAt"]:
            latest_checks[item["id"]] = {key: item[key] for key in ["done", "doneUpdatedAt"]}
    return {**winner, "items": [item | latest_checks[item["id"]] for item in winner["items"]]}
