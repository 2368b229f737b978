"""Values that the parts of a sync exchange."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from core.errors import FieldErrors
from recruiting import models
from recruiting.choices import RecordType

MODELS_BY_TYPE: dict[str, type[models.SyncedRecord]] = {
    RecordType.PROFILES.value: models.Profile,
    RecordType.PIPELINE_ENTRIES.value: models.PipelineEntry,
    RecordType.CONTACT_LOGS.value: models.ContactLog,
    RecordType.OFFERS.value: models.Offer,
    RecordType.TEMPLATES.value: models.Template,
    RecordType.DRAFTS.value: models.Draft,
    RecordType.CUSTOM_STAFF_MEMBERS.value: models.CustomStaffMember,
    RecordType.ALERT_READS.value: models.AlertRead,
}


class RecordKey(NamedTuple):
    type: str
    id: UUID


@dataclass(frozen=True)
class Change:
    """An edit with the record's column values, or a deletion if `values` is None."""

    key: RecordKey
    updated_at: int
    values: dict[str, Any] | None


@dataclass(frozen=True)
class Rejection:
    type: str
    id: str
    fields: FieldErrors


def get_user_records(user_id: UUID, record_type: str) -> QuerySet[models.SyncedRecord]:
    return MODELS_BY_TYPE[record_type]._default_manager.filter(user_id=user_id)


def group_ids_by_type(keys: Iterable[RecordKey]) -> dict[str, list[UUID]]:
    ids_by_type: dict[str, list[UUID]] = {}
    for key in keys:
        ids_by_type.setdefault(key.type, []).append(key.id)
    return ids_by_type


def get_tombstones(user_id: UUID, keys: Iterable[RecordKey]) -> QuerySet[models.Tombstone]:
    tombstones = models.Tombstone.objects.none()
    for record_type, ids in group_ids_by_type(keys).items():
        tombstones |= models.Tombstone.objects.filter(user_id=user_id, record_type=record_type, id__in=ids)
    return tombstones
