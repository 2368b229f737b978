from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session, get_request_user
from alerts.audience import list_visible_alerts
from alerts.devices import register_device, unregister_device
from alerts.serializers import AlertListSerializer, DeviceSerializer
from core.serializers import validate_input


class AlertListView(APIView):
    @extend_schema(operation_id="listAlerts", responses=AlertListSerializer)
    def get(self, request: Request) -> Response:
        """List the alerts published since each school joined the player's pipeline, newest first."""
        return Response(AlertListSerializer({"results": list_visible_alerts(get_request_user(request))}).data)


class CurrentDeviceView(APIView):
    @extend_schema(operation_id="registerDevice", request=DeviceSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Send pushes to this token until the session ends."""
        register_device(session=get_request_session(request), **validate_input(DeviceSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unregisterDevice", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Stop pushes to this session's device."""
        unregister_device(session=get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
