"""The API's single error shape: {code, message, fields?}."""

import math
from collections.abc import Mapping
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings

FieldErrors = dict[str, list[str]]


class ApiError(exceptions.APIException):
    """An error response. `code` is for programs; `message` may be shown to the player."""

    def __init__(
        self,
        *,
        status_code: int,
        code: str,
        message: str,
        fields: FieldErrors | None = None,
        retry_after_seconds: float | None = None,
    ) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds


def handle_api_exception(exception: Exception, context: Mapping[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None

    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields

    response = Response(body, status=error.status_code)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = math.ceil(error.retry_after_seconds)
    return response


def get_field_errors(error: exceptions.ValidationError) -> FieldErrors:
    """Return the messages by top-level field, with those of nested values listed under their parent."""
    if isinstance(error.detail, Mapping):
        return {str(name): _flatten_messages(detail) for name, detail in error.detail.items()}
    return {api_settings.NON_FIELD_ERRORS_KEY: _flatten_messages(error.detail)}


def _flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, Mapping):
        messages = [_prefix_message(key, text) for key, child in detail.items() for text in _flatten_messages(child)]
    elif isinstance(detail, list):
        messages = [text for child in detail for text in _flatten_messages(child)]
    else:
        messages = [str(detail)]
    return list(dict.fromkeys(messages))


def _prefix_message(key: str | int, message: str) -> str:
    is_field_name = isinstance(key, str) and key != api_settings.NON_FIELD_ERRORS_KEY
    return f"{key}: {message}" if is_field_name else message


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case Http404():
            return _convert_exception(exceptions.NotFound())
        case PermissionDenied():
            return _convert_exception(exceptions.PermissionDenied())
        case exceptions.ValidationError():
            fields = get_field_errors(exception)
            message = f"Invalid value for {', '.join(fields)}."
            return ApiError(status_code=exception.status_code, code="validation_error", message=message, fields=fields)
        case exceptions.APIException():
            return ApiError(
                status_code=exception.status_code,
                code=str(exception.get_codes()),
                message=str(exception.detail),
                retry_after_seconds=getattr(exception, "wait", None),
            )
        case _:
            return None
