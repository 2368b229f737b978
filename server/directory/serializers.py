from typing import Any

from django.http import QueryDict
from django.utils.datastructures import MultiValueDict
from rest_framework import serializers

from core.limits import MAX_TEXT_LENGTH
from core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from directory.models import Division, Event, Program, StaffMember
from directory.search import PAGE_SIZE, SUMMARY_FIELD_NAMES, EnrollmentBand, ProgramSort
from directory.states import STATE_NAMES

MAX_PAGE_NUMBER = 10_000


class StateField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        state = super().to_internal_value(data).upper()
        if state not in STATE_NAMES:
            raise serializers.ValidationError("Enter a two-letter postal code, such as TX.")
        return state


class ProgramQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(source="text", required=False, allow_blank=True, max_length=MAX_TEXT_LENGTH)
    division = serializers.MultipleChoiceField(source="divisions", required=False, choices=Division.choices)
    conference = serializers.ListField(source="conferences", required=False, child=serializers.CharField())
    state = serializers.ListField(source="states", required=False, child=StateField())
    # Without allow_null, an absent query parameter parses as False.
    public = serializers.BooleanField(required=False, allow_null=True)
    enrollment = serializers.MultipleChoiceField(
        source="enrollment_bands", required=False, choices=EnrollmentBand.choices
    )
    sort = serializers.ChoiceField(
        required=False, choices=ProgramSort.choices, help_text="Default: relevance, which is name order without q."
    )
    home_state = StateField(required=False, help_text="The cost order uses the in-state cost in this state.")
    page = serializers.IntegerField(required=False, min_value=1, max_value=MAX_PAGE_NUMBER)

    def to_internal_value(self, data: QueryDict) -> Any:
        """Treat a parameter without a value, as in "?division=&state=", as absent."""
        return super().to_internal_value(MultiValueDict({name: values for name, values in data.lists() if any(values)}))


class ProgramSummarySerializer(CamelCaseModelSerializer[Program]):
    class Meta:
        model = Program
        fields = read_only_fields = SUMMARY_FIELD_NAMES


class ProgramPageSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()
    next_page = serializers.IntegerField(allow_null=True)
    results = ProgramSummarySerializer(many=True)


class StaffMemberSerializer(CamelCaseModelSerializer[StaffMember]):
    program_id = serializers.CharField()
    # An unknown address is "", which the schema's email format would not allow.
    email = serializers.CharField()

    class Meta:
        model = StaffMember
        read_only_fields = ["id", "name", "title", "role", "phone", "social", "started_at"]
        fields = [*read_only_fields, "program_id", "email"]


class EventSerializer(CamelCaseModelSerializer[Event]):
    program_id = serializers.CharField()

    class Meta:
        model = Event
        read_only_fields = ["id", "kind", "name", "start_date", "end_date", "location", "cost_usd", "signup_url"]
        fields = [*read_only_fields, "program_id"]


class ProgramDetailSerializer(ProgramSummarySerializer):
    staff = StaffMemberSerializer(many=True, source="current_staff")
    events = EventSerializer(many=True, source="upcoming_events")

    class Meta(ProgramSummarySerializer.Meta):
        fields = [*ProgramSummarySerializer.Meta.fields, "staff", "events"]


class ProgramIdsSerializer(CamelCaseSerializer):
    id = serializers.ListField(source="ids", child=serializers.CharField(), max_length=PAGE_SIZE)


class ProgramDetailListSerializer(CamelCaseSerializer):
    results = ProgramDetailSerializer(many=True)


class ConferenceSerializer(CamelCaseSerializer):
    name = serializers.CharField(source="conference")
    divisions = serializers.ListField(child=serializers.ChoiceField(Division.choices))
    states = serializers.ListField(child=serializers.CharField())


class ProgramFiltersSerializer(CamelCaseSerializer):
    states = serializers.ListField(child=serializers.CharField())
    conferences = ConferenceSerializer(many=True)
