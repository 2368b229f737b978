from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError
from core.serializers import CamelCaseSerializer, ErrorSerializer


class PublicApiView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(PublicApiView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorSerializer})
    def get(self, request: Request) -> Response:
        """Report whether this process can query the database."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(
                status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
                code="database_unavailable",
                message="The database is unreachable.",
            ) from error
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Something went wrong on our side. Try again."}, status=500)
