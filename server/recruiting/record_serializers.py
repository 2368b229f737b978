"""One serializer per synced type. A record has the same shape in requests and responses."""

from dataclasses import dataclass
from typing import Any

from rest_framework import serializers
from rest_framework.validators import ProhibitSurrogateCharactersValidator

from core.errors import FieldErrors, get_field_errors
from core.serializers import CamelCaseModelSerializer, Fields
from recruiting import models


@dataclass(frozen=True)
class InvalidRecord:
    id: str
    errors: FieldErrors


class RecordListSerializer(serializers.ListSerializer[Any]):
    """Yields an InvalidRecord in place of raising, so that one invalid record does not fail the batch."""

    def run_child_validation(self, data: Any) -> Any:
        try:
            return super().run_child_validation(data)
        except serializers.ValidationError as error:
            record_id = data.get("id") if isinstance(data, dict) else None
            return InvalidRecord(id=record_id if isinstance(record_id, str) else "", errors=get_field_errors(error))


class RecordSerializer(CamelCaseModelSerializer[Any]):
    class Meta:
        exclude = models.SERVER_FIELD_NAMES
        list_serializer_class = RecordListSerializer

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        for field in fields.values():
            # A write replaces the whole record, so an omitted field would erase its stored value.
            field.required = True
            if isinstance(field, serializers.CharField):
                _configure_text_field(field)
        return fields


def _configure_text_field(field: serializers.CharField) -> None:
    # The server's copy replaces the phone's on a tie, so it must be identical.
    field.trim_whitespace = False
    # JsonParser already refuses lone surrogates, and this validator visits each character in Python.
    field.validators = [
        validator for validator in field.validators if not isinstance(validator, ProhibitSurrogateCharactersValidator)
    ]


class ProfileSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.Profile


class PipelineEntrySerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.PipelineEntry


class ContactLogSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.ContactLog


class OfferSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.Offer


class TemplateSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.Template


class DraftSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.Draft


class CustomStaffMemberSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.CustomStaffMember


class AlertReadSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = models.AlertRead
