from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from analytics.models import AnalyticsEvent
from analytics.serializers import AnalyticsRequestSerializer
from core.serializers import validate_input
from core.views import PublicApiView


class AnalyticsEventsView(PublicApiView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "analytics"

    @extend_schema(operation_id="recordAnalyticsEvents", request=AnalyticsRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Record allow-listed event names against a random installation id."""
        data = validate_input(AnalyticsRequestSerializer, request.data)
        AnalyticsEvent.objects.bulk_create(
            AnalyticsEvent(installation_id=data["installation_id"], name=event["name"]) for event in data["events"]
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
