from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.serializers import ErrorSerializer
from drafting.drafts import create_draft
from drafting.generator import load_generator
from drafting.quota import get_quota
from drafting.serializers import (
    DraftingStatusSerializer,
    DraftRequestSerializer,
    GeneratedDraftSerializer,
    parse_draft_request,
)


class DraftView(APIView):
    @extend_schema(
        operation_id="generateDraft",
        request=DraftRequestSerializer,
        responses={200: GeneratedDraftSerializer, **dict.fromkeys([429, 502, 503, 504], ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        """Generate an email or direct message to a coach. Neither the request nor the draft is stored."""
        user = get_request_user(request)
        draft = create_draft(user=user, prompt=parse_draft_request(request.data))
        return Response(GeneratedDraftSerializer({**asdict(draft), **asdict(get_quota(user=user))}).data)


class DraftingStatusView(APIView):
    @extend_schema(operation_id="getDraftingStatus", responses=DraftingStatusSerializer)
    def get(self, request: Request) -> Response:
        """Report how many drafts remain today and whether a model is configured."""
        quota = get_quota(user=get_request_user(request))
        is_model_configured = load_generator().is_configured()
        return Response(DraftingStatusSerializer({**asdict(quota), "is_model_configured": is_model_configured}).data)
