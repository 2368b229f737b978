from typing import Any

from rest_framework import serializers, status

from core.errors import ApiError
from core.limits import MAX_RECORDS_PER_SYNC, MAX_SAFE_INTEGER, MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer, FieldErrorsField, Fields, convert_to_camel_case, validate_input
from recruiting import record_serializers
from recruiting.choices import RecordType
from recruiting.models import MAX_EPOCH_MILLISECONDS
from recruiting.records import Change, RecordKey, Rejection
from recruiting.sync import SyncRequest


class SyncChangesSerializer(CamelCaseSerializer):
    profiles = record_serializers.ProfileSerializer(many=True)
    pipeline_entries = record_serializers.PipelineEntrySerializer(many=True)
    contact_logs = record_serializers.ContactLogSerializer(many=True)
    offers = record_serializers.OfferSerializer(many=True)
    templates = record_serializers.TemplateSerializer(many=True)
    drafts = record_serializers.DraftSerializer(many=True)
    custom_staff_members = record_serializers.CustomStaffMemberSerializer(many=True)
    alert_reads = record_serializers.AlertReadSerializer(many=True)


class PartialSyncChangesSerializer(SyncChangesSerializer):
    def get_fields(self) -> Fields:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields

    def to_internal_value(self, data: Any) -> Any:
        # Ignoring an unknown type would acknowledge records that were never stored.
        if isinstance(data, dict) and not data.keys() <= self.fields.keys():
            raise serializers.ValidationError(f"Each key must be one of: {', '.join(self.fields)}.")
        return super().to_internal_value(data)


class DeletionSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(choices=RecordType.choices)
    id = serializers.UUIDField()
    updated_at = serializers.IntegerField(min_value=0, max_value=MAX_EPOCH_MILLISECONDS)


class RejectionSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(choices=RecordType.choices)
    id = serializers.CharField()
    fields_ = FieldErrorsField()


class SyncRequestSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER)
    epoch = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_null=True)
    changes = PartialSyncChangesSerializer(required=False)
    deletions = DeletionSerializer(many=True, required=False)

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict) and _count_records(data) > MAX_RECORDS_PER_SYNC:
            message = f"A sync request holds at most {MAX_RECORDS_PER_SYNC} records, deletions included."
            raise ApiError(
                status_code=status.HTTP_400_BAD_REQUEST,
                code="too_many_records",
                message=message,
                fields={"changes": [message]},
            )
        return super().to_internal_value(data)


class SyncResponseSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField()
    epoch = serializers.CharField()
    has_more = serializers.BooleanField()
    changes = SyncChangesSerializer()
    deletions = DeletionSerializer(many=True)
    rejections = RejectionSerializer(many=True)


def parse_sync_request(body: object) -> SyncRequest:
    data = validate_input(SyncRequestSerializer, body)
    changes = []
    rejections = []
    for field_name, records in data.get("changes", {}).items():
        record_type = convert_to_camel_case(field_name)
        for record in records:
            if isinstance(record, record_serializers.InvalidRecord):
                rejections.append(Rejection(record_type, record.id, record.errors))
            else:
                changes.append(Change(RecordKey(record_type, record["id"]), record["updated_at"], record))
    for deletion in data.get("deletions", []):
        changes.append(Change(RecordKey(deletion["type"], deletion["id"]), deletion["updated_at"], None))
    return SyncRequest(cursor=data["cursor"], epoch=data.get("epoch"), changes=changes, rejections=rejections)


def _count_records(unvalidated_body: dict[str, Any]) -> int:
    changes = unvalidated_body.get("changes")
    batches = [unvalidated_body.get("deletions"), *(changes.values() if isinstance(changes, dict) else [])]
    return sum(len(batch) for batch in batches if isinstance(batch, list))
