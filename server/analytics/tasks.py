from datetime import timedelta

from celery import shared_task
from django.db.models import Max
from django.utils import timezone

from analytics.models import AnalyticsEvent
from core.limits import MAX_STORED_ANALYTICS_EVENTS

EVENT_RETENTION = timedelta(days=365)


@shared_task
def delete_expired_events() -> None:
    AnalyticsEvent.objects.filter(received_on__lt=timezone.localdate() - EVENT_RETENTION).delete()
    # The route is public, so age alone would not keep it from filling the disk that holds players' records.
    latest_id = AnalyticsEvent.objects.aggregate(latest_id=Max("id", default=0))["latest_id"]
    AnalyticsEvent.objects.filter(id__lte=latest_id - MAX_STORED_ANALYTICS_EVENTS).delete()
