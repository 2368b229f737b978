from rest_framework import serializers

from core.limits import MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer, EpochMillisecondsField


class AlertSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    program_id = serializers.CharField()
    program_name = serializers.CharField(source="program.short_name")
    program_color = serializers.CharField(source="program.primary_color")
    old_staff_id = serializers.UUIDField(allow_null=True)
    new_staff_id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField()
    message = serializers.CharField()
    published_at = EpochMillisecondsField()


class AlertListSerializer(CamelCaseSerializer):
    results = AlertSerializer(many=True)


class DeviceSerializer(CamelCaseSerializer):
    push_token = serializers.RegexField(
        r"^Expo(nent)?PushToken\[[!-~]+\]$",
        max_length=MAX_TEXT_LENGTH,
        error_messages={"invalid": "Expected an Expo push token: ExponentPushToken[...]."},
    )
