from collections.abc import Sequence
from typing import TypeVar

from django.db.models import Model

ModelT = TypeVar("ModelT", bound=Model)

BATCH_SIZE = 500


def upsert_instances(model: type[ModelT], instances: Sequence[ModelT]) -> None:
    """Insert `instances`, replacing every field of the rows that have the same primary key."""
    model._default_manager.bulk_create(
        instances,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
