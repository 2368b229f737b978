from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from recruiting.serializers import SyncRequestSerializer, SyncResponseSerializer, parse_sync_request
from recruiting.sync import sync_account


class SyncView(APIView):
    @extend_schema(operation_id="syncRecords", request=SyncRequestSerializer, responses=SyncResponseSerializer)
    def put(self, request: Request) -> Response:
        """Store a device's changes and return one page of the changes after its cursor."""
        result = sync_account(user=get_request_user(request), request=parse_sync_request(request.data))
        return Response(
            {
                "cursor": result.page.cursor,
                "epoch": settings.SYNC_EPOCH,
                "hasMore": result.page.has_more,
                "changes": result.page.changes,
                "deletions": result.page.deletions,
                "rejections": result.rejections,
            }
        )
