from collections.abc import Iterable
from itertools import groupby
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from alerts.models import MAX_MESSAGE_LENGTH, CoachChangeAlert, Publication
from alerts.tasks import send_pending_pushes
from core.task_queue import enqueue_on_commit


@transaction.atomic
def publish_alerts(*, alert_ids: Iterable[UUID]) -> int:
    """Publish the unpublished alerts among `alert_ids`, queue one push per program, and return the alert count.

    No recipient is read here, so the time does not depend on how many players follow the programs.
    """
    unpublished = CoachChangeAlert.objects.filter(pk__in=list(alert_ids), published_at=None)
    alerts = list(unpublished.select_for_update().order_by("program_id", "created_at", "pk"))
    if not alerts:
        return 0

    published_at = timezone.now()
    unpublished.update(published_at=published_at)
    Publication.objects.bulk_create(
        Publication(program_id=program_id, body=_build_push_body(list(program_alerts)), published_at=published_at)
        for program_id, program_alerts in groupby(alerts, key=lambda alert: alert.program_id)
    )
    enqueue_on_commit(send_pending_pushes)
    return len(alerts)


def _build_push_body(alerts: list[CoachChangeAlert]) -> str:
    sentences = [f"{alert.title.removesuffix('.')}. {alert.message}" for alert in alerts]
    return Truncator(" ".join(sentences)).chars(MAX_MESSAGE_LENGTH)
