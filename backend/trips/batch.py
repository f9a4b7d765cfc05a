"""Applies valid changes in memory, between a fixed number of reads and bulk writes."""

from collections import defaultdict
from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from django.db.models import Model

from trips.errors import (
    BlockLimitError,
    DayLimitError,
    InvalidRecordError,
    RecordDeletedError,
    WrongTripError,
)
from trips.limits import MAX_BLOCKS_PER_TRIP, MAX_DAYS_PER_TRIP
from trips.merge import Record, merge_block, merge_day, merge_trip
from trips.models import Block, Day, Member, Tombstone, Trip
from trips.revisions import increment_revision


@dataclass(frozen=True)
class Change:
    type: Literal["trip", "day", "block", "tombstone"]
    record: Record


class RecordBuffer:
    """The days or the blocks that a batch names, and those of them that it has changed."""

    def __init__(
        self, model: type[Model], trip: Trip, record_ids: list[UUID], deleted_ids: list[UUID]
    ) -> None:
        self.model = model
        self.trip_rows = model._default_manager.filter(trip=trip)
        # Not filtered by trip, so that an ID of another trip is recognized.
        rows = model._default_manager.filter(id__in=[*record_ids, *deleted_ids]).values()
        self.records: dict[UUID, Record] = {row["id"]: row for row in rows}
        # Deletions count first, so a full trip can replace its days in any order.
        self.row_count = self.trip_rows.exclude(id__in=deleted_ids).count()
        self.changed_ids: set[UUID] = set()

    def merge_record(self, incoming: Record, merge: Callable[[Record, Record], Record]) -> None:
        stored = self.records.get(incoming["id"])
        if stored is None:
            self.row_count += 1
        merged = incoming if stored is None else merge(stored, incoming)
        if merged != stored:
            self.records[incoming["id"]] = merged
            self.changed_ids.add(incoming["id"])

    def exceeds_limit(self, record_id: UUID, max_row_count: int) -> bool:
        return record_id not in self.records and self.row_count >= max_row_count

    def save_records(self, revision: int, deleted_ids: Collection[UUID]) -> None:
        self.model._default_manager.bulk_create(
            [
                self.model(**record | {"revision": revision})
                for record_id, record in self.records.items()
                if record_id in self.changed_ids
            ],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[
                field.name for field in self.model._meta.fields if field.name not in {"id", "trip"}
            ],
        )
        self.trip_rows.filter(id__in=deleted_ids).delete()


class ChangeBatch:
    """One member's changes to one trip. The trip must stay locked for the batch's lifetime."""

    def __init__(self, member: Member, changes: list[Change]) -> None:
        self.member = member
        self.trip = member.trip
        self.stored_trip: Record = {
            field.attname: field.value_from_object(self.trip) for field in Trip._meta.fields
        }
        self.merged_trip = self.stored_trip
        ids_by_type = defaultdict(list)
        for change in changes:
            ids_by_type[change.type].append(change.record["id"])
        self.days = RecordBuffer(Day, self.trip, ids_by_type["day"], ids_by_type["tombstone"])
        self.blocks = RecordBuffer(Block, self.trip, ids_by_type["block"], ids_by_type["tombstone"])
        tombstones = self.trip.tombstones.filter(id__in=[change.record["id"] for change in changes])
        self.deleted_ids = set(tombstones.values_list("id", flat=True))
        self.new_tombstones: dict[UUID, Record] = {}

    def apply_change(self, change: Change) -> None:
        """Merge `change` in memory, or raise a ChangeError and leave the batch as it was."""
        match change.type:
            case "trip":
                self._apply_trip(change.record)
            case "day":
                self._apply_day(change.record)
            case "block":
                self._apply_block(change.record)
            case "tombstone":
                self._apply_tombstone(change.record)

    def save_changes(self, now: datetime) -> None:
        """Write the batch as one revision. A batch that changed nothing writes nothing."""
        trip_updates = dict(self.merged_trip.items() - self.stored_trip.items())
        if not (
            trip_updates or self.days.changed_ids or self.blocks.changed_ids or self.new_tombstones
        ):
            return
        if "deleted_at" in trip_updates:
            trip_updates["deletion_received_at"] = now if trip_updates["deleted_at"] else None
        if trip_updates:
            Trip.objects.filter(id=self.trip.id).update(**trip_updates)
        revision = increment_revision(self.trip)
        self.days.save_records(revision, self.new_tombstones.keys())
        self.blocks.save_records(revision, self.new_tombstones.keys())
        Tombstone.objects.bulk_create(
            Tombstone(**tombstone, trip=self.trip, revision=revision)
            for tombstone in self.new_tombstones.values()
        )

    def _apply_trip(self, trip: Record) -> None:
        if trip["id"] != self.trip.id:
            raise WrongTripError
        self.merged_trip = merge_trip(self.merged_trip, trip, is_owner=self.member.is_owner)

    def _apply_day(self, day: Record) -> None:
        self._check_writable(day)
        if self.days.exceeds_limit(day["id"], MAX_DAYS_PER_TRIP):
            raise DayLimitError
        self.days.merge_record(day, merge_day)

    def _apply_block(self, block: Record) -> None:
        self._check_writable(block)
        if self.blocks.exceeds_limit(block["id"], MAX_BLOCKS_PER_TRIP):
            raise BlockLimitError
        stored = self.blocks.records.get(block["id"])
        if stored is not None and stored["kind"] != block["kind"]:
            raise InvalidRecordError("A block can't be changed into another kind.")
        remote_path = block["payload"].get("remotePath")
        if remote_path is not None and not remote_path.startswith(f"/trips/{self.trip.id}/"):
            raise InvalidRecordError("This image belongs to another trip. Choose it again.")
        self.blocks.merge_record(block | {"updated_by_id": self.member.user_id}, merge_block)

    def _apply_tombstone(self, tombstone: Record) -> None:
        self._check_stored_trip(tombstone["id"])
        if tombstone["id"] not in self.deleted_ids:
            self.deleted_ids.add(tombstone["id"])
            self.new_tombstones[tombstone["id"]] = tombstone

    def _check_writable(self, record: Record) -> None:
        if record["trip_id"] != self.trip.id:
            raise WrongTripError
        self._check_stored_trip(record["id"])
        if record["id"] in self.deleted_ids:
            raise RecordDeletedError

    def _check_stored_trip(self, record_id: UUID) -> None:
        stored = self.days.records.get(record_id) or self.blocks.records.get(record_id)
        if stored is not None and stored["trip_id"] != self.trip.id:
            raise WrongTripError
