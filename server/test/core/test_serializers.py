from datetime import UTC, datetime

from rest_framework import serializers

from core.serializers import CamelCaseSerializer, EpochMillisecondsField, validate_input


class PlayerSerializer(CamelCaseSerializer):
    grad_year = serializers.IntegerField()
    class_ = serializers.CharField()
    display_label = serializers.SerializerMethodField()

    def get_display_label(self, player):
        return f"{player['class_']} {player['grad_year']}"


def test_output_keys_are_camel_case():
    data = PlayerSerializer({"grad_year": 2028, "class_": "Jr"}).data

    assert data == {"gradYear": 2028, "class": "Jr", "displayLabel": "Jr 2028"}


def test_validated_keys_are_snake_case():
    assert validate_input(PlayerSerializer, {"gradYear": 2028, "class": "Jr"}) == {"grad_year": 2028, "class_": "Jr"}


def test_error_keys_are_camel_case():
    serializer = PlayerSerializer(data={"class": "Jr"})

    serializer.is_valid()

    assert list(serializer.errors) == ["gradYear"]


def test_instant_is_truncated_to_milliseconds():
    instant = datetime(2027, 1, 15, 8, 0, 0, 123_999, tzinfo=UTC)

    assert EpochMillisecondsField().to_representation(instant) == 1_800_000_000_123
