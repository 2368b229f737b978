from rest_framework import serializers

from analytics.models import AnalyticsEventName
from core.limits import MAX_ANALYTICS_EVENTS_PER_REQUEST
from core.serializers import CamelCaseSerializer


class AnalyticsEventSerializer(CamelCaseSerializer):
    name = serializers.ChoiceField(choices=AnalyticsEventName.choices)


class AnalyticsRequestSerializer(CamelCaseSerializer):
    installation_id = serializers.UUIDField()
    events = serializers.ListSerializer[dict[str, str]](
        child=AnalyticsEventSerializer(), max_length=MAX_ANALYTICS_EVENTS_PER_REQUEST
    )
