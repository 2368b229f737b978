from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers import SessionResponseSerializer, SignInEmailRequestSerializer
from core.serializers import validate_input
from core.views import PublicApiView
from dev.mail import latest_messages
from dev.push import outbox
from dev.sessions import sign_in_without_verification


@extend_schema(exclude=True)
class DevSessionsView(PublicApiView):
    def post(self, request: Request) -> Response:
        email = validate_input(SignInEmailRequestSerializer, request.data)["email"]
        return Response(SessionResponseSerializer(sign_in_without_verification(email=email)).data)


@extend_schema(exclude=True)
class DevMailView(PublicApiView):
    def get(self, request: Request) -> Response:
        email = validate_input(SignInEmailRequestSerializer, request.query_params)["email"]
        message = latest_messages.get(email)
        if message is None:
            raise NotFound(f"No mail was sent to {email}.")
        return Response({"subject": message.subject, "body": message.body})


@extend_schema(exclude=True)
class DevPushesView(PublicApiView):
    def post(self, request: Request) -> Response:
        """Remove and return the pushes for the `token` query parameter."""
        return Response({"results": list(outbox.pop(request.query_params.get("token", ""), ()))})
