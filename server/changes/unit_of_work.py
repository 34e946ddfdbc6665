"""Buffers the reads and writes of one transaction, so that a push needs few statements."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import groupby
from typing import Any, TypeVar, cast
from uuid import UUID

from django.db import transaction
from django.db.models import Model

from changes.services import record_changes
from common.bulk_insert import copy_records
from common.errors import ForbiddenError

ModelT = TypeVar("ModelT", bound=Model)
# A record, and the previous values of the fields that were set.
Update = tuple[Model, dict[str, Any]]


class MissingRecordError(Exception):
    """A cited record has not arrived. A push defers the item until it does."""

    def __init__(self, model: type[Model], record_id: UUID) -> None:
        super().__init__(f"{model._meta.label} {record_id} does not exist.")
        self.model = model
        self.record_id = record_id


def set_attributes(record: Model, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)


def get_model_and_new_values(update: Update) -> tuple[type[Model], dict[str, Any]]:
    record, previous_values = update
    return type(record), {name: getattr(record, name) for name in previous_values}


class UnitOfWork:
    """Reads by id see buffered writes. A QuerySet sees them only after `flush_writes`."""

    def __init__(self, org_id: UUID) -> None:
        self.org_id = org_id
        self.written_records: list[Model] = []
        self._cache: dict[tuple[type[Model], UUID], Any] = {}
        self._inserts: list[Model] = []
        self._updates: list[Update] = []

    def prefetch_records(self, model: type[Model], record_ids: Iterable[UUID]) -> None:
        missing_ids = {key for key in record_ids if (model, key) not in self._cache}
        records = model._default_manager.in_bulk(missing_ids)
        self._cache.update({(model, key): records.get(key) for key in missing_ids})

    def find_record(self, model: type[ModelT], record_id: UUID) -> ModelT | None:
        """Raises ForbiddenError when `record_id` belongs to another organization."""
        if (model, record_id) not in self._cache:
            self.prefetch_records(model, [record_id])
        record = self._cache[model, record_id]
        # After a restore, a cited user may have signed in without having joined again yet.
        if record is None or record.org_id is None:
            return None
        if record.org_id != self.org_id:
            raise ForbiddenError(f"{model.__name__} {record_id} is not in this organization.")
        return cast("ModelT", record)

    def get_record(self, model: type[ModelT], record_id: UUID) -> ModelT:
        record = self.find_record(model, record_id)
        if record is None:
            raise MissingRecordError(model, record_id)
        return record

    def insert_record(self, model: type[ModelT], **values: Any) -> ModelT:
        record = model(org_id=self.org_id, **values)
        self._cache[model, record.pk] = record
        self._inserts.append(record)
        return record

    def update_record(self, record: Model, **values: Any) -> None:
        """Writes only the columns in `values`. With none, the next pull redelivers `record`."""
        values.pop("id", None)
        self._updates.append((record, {name: getattr(record, name) for name in values}))
        self._cache[type(record), record.pk] = record
        set_attributes(record, values)

    @contextmanager
    def discard_writes_on_error(self) -> Iterator[None]:
        """A savepoint without statements. The block must not call `flush_writes`."""
        insert_count, update_count = len(self._inserts), len(self._updates)
        try:
            yield
        except Exception:
            for record, previous_values in reversed(self._updates[update_count:]):
                set_attributes(record, previous_values)
            for record in self._inserts[insert_count:]:
                self._cache.pop((type(record), record.pk), None)
            del self._inserts[insert_count:], self._updates[update_count:]
            raise

    def flush_writes(self) -> None:
        inserts_by_model: dict[type[Model], list[Model]] = defaultdict(list)
        for record in self._inserts:
            inserts_by_model[type(record)].append(record)
        for model, records in inserts_by_model.items():
            copy_records(model, records)
        for (model, values), updates in groupby(self._updates, get_model_and_new_values):
            record_ids = [record.pk for record, _ in updates]
            model._default_manager.filter(pk__in=record_ids).update(**values)
        self.written_records += self._inserts + [record for record, _ in self._updates]
        self._inserts, self._updates = [], []


@contextmanager
def open_unit_of_work(org_id: UUID, author_id: UUID | None) -> Iterator[UnitOfWork]:
    """Runs the block in a transaction that ends by writing its records and their change log."""
    with transaction.atomic():
        work = UnitOfWork(org_id)
        yield work
        work.flush_writes()
        record_changes(org_id, work.written_records, author_id)
