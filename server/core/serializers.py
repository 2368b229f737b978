from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.db.models import Model
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import ParseError

ModelT = TypeVar("ModelT", bound=Model)
Fields = dict[str, "serializers.Field[Any, Any, Any, Any]"]

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def convert_to_epoch_milliseconds(instant: datetime) -> int:
    return (instant - UNIX_EPOCH) // timedelta(milliseconds=1)


def _rename_fields(fields: Fields) -> Fields:
    """Key each field by its camelCase name. Attributes and validated_data keep the snake_case name."""
    renamed_fields = {}
    for name, field in fields.items():
        camel_case_name = convert_to_camel_case(name)
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        elif camel_case_name != name:
            field.source = field.source or name
        renamed_fields[camel_case_name] = field
    return renamed_fields


class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> Fields:
        return _rename_fields(super().get_fields())


class BoundedListField(serializers.ListField):
    """Checks the length first. ListField validates every item of an oversized list before it refuses the list."""

    def run_child_validation(self, data: list[Any]) -> Any:
        self.run_validators(data)
        return super().run_child_validation(data)


class CamelCaseModelSerializer(serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {**serializers.ModelSerializer.serializer_field_mapping, ArrayField: BoundedListField}

    def get_fields(self) -> Fields:
        return _rename_fields(super().get_fields())


@extend_schema_field(OpenApiTypes.INT64)
class EpochMillisecondsField(serializers.ReadOnlyField):
    """Renders a datetime as integer UTC milliseconds."""

    def to_representation(self, value: datetime) -> int:
        return convert_to_epoch_milliseconds(value)


class FieldErrorsField(serializers.DictField):
    child = serializers.ListField(child=serializers.CharField())


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    # Renamed to "fields", which as an attribute would shadow Serializer.fields.
    fields_ = FieldErrorsField(required=False)


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: object) -> dict[str, Any]:
    """Return the validated form of `data`, or raise the ValidationError that becomes a 400 response."""
    serializer = serializer_class(data=data)
    try:
        serializer.is_valid(raise_exception=True)
    except RecursionError as error:
        raise ParseError("The request body is nested too deeply.") from error
    return dict(serializer.validated_data)
