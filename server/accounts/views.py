from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.apple_sign_in import sign_in_with_apple
from accounts.authentication import get_request_session, get_request_user
from accounts.deletion import delete_account
from accounts.email_sign_in import sign_in_with_code, sign_in_with_link
from accounts.serializers import (
    AppleSignInRequestSerializer,
    SessionResponseSerializer,
    SignInEmailRequestSerializer,
    VerifyEmailRequestSerializer,
)
from accounts.sessions import revoke_session
from accounts.sign_in_requests import request_sign_in_email
from core.serializers import validate_input
from core.views import PublicApiView


class SignInEmailView(PublicApiView):
    @extend_schema(operation_id="requestSignInEmail", request=SignInEmailRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a sign-in link and code. The response is the same for known and unknown addresses."""
        data = validate_input(SignInEmailRequestSerializer, request.data)
        request_sign_in_email(email=data["email"], ip_address=request.META.get("REMOTE_ADDR", ""))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyEmailView(PublicApiView):
    @extend_schema(
        operation_id="verifyEmail", request=VerifyEmailRequestSerializer, responses=SessionResponseSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange an address with its link token or code for a session."""
        data = validate_input(VerifyEmailRequestSerializer, request.data)
        issued_session = sign_in_with_link(**data) if "token" in data else sign_in_with_code(**data)
        return Response(SessionResponseSerializer(issued_session).data)


class AppleSignInView(PublicApiView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "apple_sign_in"

    @extend_schema(
        operation_id="signInWithApple", request=AppleSignInRequestSerializer, responses=SessionResponseSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange a Sign in with Apple credential for a session."""
        issued_session = sign_in_with_apple(**validate_input(AppleSignInRequestSerializer, request.data))
        return Response(SessionResponseSerializer(issued_session).data)


class SessionView(APIView):
    @extend_schema(operation_id="revokeSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        """End this device's session, with its push token and socket."""
        revoke_session(session=get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and end all of its sessions."""
        delete_account(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
def render_sign_in_link_page(request: HttpRequest) -> HttpResponse:
    """Serve the page that hands the link's fragment to the app. It consumes nothing, so mail scanners are harmless."""
    response = render(request, "accounts/sign_in_link.html")
    response["Content-Security-Policy"] = "default-src 'self'; base-uri 'none'; frame-ancestors 'none'"
    return response
