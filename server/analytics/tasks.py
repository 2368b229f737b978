from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from analytics.models import AnalyticsEvent

EVENT_RETENTION = timedelta(days=365)


@shared_task
def delete_expired_events() -> None:
    AnalyticsEvent.objects.filter(received_on__lt=timezone.localdate() - EVENT_RETENTION).delete()
