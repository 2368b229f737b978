from dataclasses import fields

from rest_framework import serializers

from core.limits import MAX_TEXT_LENGTH
from core.serializers import CamelCaseModelSerializer, CamelCaseSerializer, EpochMillisecondsField, validate_input
from drafting.facts import Player, build_facts
from drafting.prompt import Prompt, Tone
from drafting.quota import get_utc_today
from recruiting.choices import Channel
from recruiting.models import Profile


class DraftProfileSerializer(CamelCaseModelSerializer[Profile]):
    """The profile fields that may reach the model. Any other field in the request is discarded."""

    class Meta:
        model = Profile
        fields = [field.name for field in fields(Player)]
        extra_kwargs = {name: {"required": True} for name in fields}


class DraftRequestSerializer(CamelCaseSerializer):
    channel = serializers.ChoiceField(Channel.choices)
    tone = serializers.ChoiceField(Tone.choices)
    profile = DraftProfileSerializer()
    program_name = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    coach_name = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True)
    coach_title = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True)


class QuotaSerializer(CamelCaseSerializer):
    limit = serializers.IntegerField()
    remaining = serializers.IntegerField()
    resets_at = EpochMillisecondsField()


class GeneratedDraftSerializer(QuotaSerializer):
    subject = serializers.CharField(help_text="Empty for a direct message.")
    body = serializers.CharField()


class DraftingStatusSerializer(QuotaSerializer):
    is_model_configured = serializers.BooleanField()


def parse_draft_request(data: object) -> Prompt:
    request = validate_input(DraftRequestSerializer, data)
    player = Player(**request["profile"])
    return Prompt(
        channel=Channel(request["channel"]),
        tone=Tone(request["tone"]),
        is_transfer=player.is_transfer,
        facts=build_facts(
            player=player,
            program_name=request["program_name"],
            coach_name=request["coach_name"],
            coach_title=request["coach_title"],
            today=get_utc_today(),
        ),
    )
