from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from directory.models import Division
from stats.choices import ClassYear, Position, PositionGroup
from stats.lines import QUALIFYING_AT_BATS, QUALIFYING_INNINGS, convert_outs_to_innings
from stats.models import FIRST_SEASON

MAX_SEASON = 9999


@extend_schema_field(OpenApiTypes.DOUBLE)
class InningsField(serializers.ReadOnlyField):
    def __init__(self) -> None:
        super().__init__(source="outs", help_text="Thirds notation: 45.2 is 45 innings and 2 outs.")

    def to_representation(self, value: float) -> float:
        return convert_outs_to_innings(value)


class SeasonQuerySerializer(CamelCaseSerializer):
    season = serializers.IntegerField(required=False, min_value=FIRST_SEASON, max_value=MAX_SEASON)


class HittingLineSerializer(CamelCaseSerializer):
    ab = serializers.IntegerField()
    avg = serializers.FloatField()
    obp = serializers.FloatField()
    slg = serializers.FloatField()
    hr = serializers.IntegerField()
    sb = serializers.IntegerField()
    group = serializers.ChoiceField(PositionGroup.choices)
    is_qualified = serializers.BooleanField()


class PitchingLineSerializer(CamelCaseSerializer):
    ip = InningsField()
    outs = serializers.IntegerField()
    era = serializers.FloatField(allow_null=True)
    k = serializers.IntegerField()
    bb = serializers.IntegerField()
    whip = serializers.FloatField(allow_null=True)
    group = serializers.ChoiceField(PositionGroup.choices)
    is_qualified = serializers.BooleanField()


class PlayerStatSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    program_id = serializers.CharField()
    season = serializers.IntegerField()
    player_label = serializers.CharField()
    position = serializers.ChoiceField(Position.choices, allow_null=True)
    class_ = serializers.ChoiceField(ClassYear.choices, allow_null=True, source="class_year")
    hitting = HittingLineSerializer(allow_null=True)
    pitching = PitchingLineSerializer(allow_null=True)


class HittingMetricsSerializer(CamelCaseSerializer):
    ab = serializers.FloatField()
    avg = serializers.FloatField()
    obp = serializers.FloatField()
    slg = serializers.FloatField()
    hr = serializers.FloatField()
    sb = serializers.FloatField()


class PitchingMetricsSerializer(CamelCaseSerializer):
    ip = InningsField()
    outs = serializers.FloatField()
    era = serializers.FloatField()
    k = serializers.FloatField()
    bb = serializers.FloatField()
    whip = serializers.FloatField()


class HittingQuartilesSerializer(CamelCaseSerializer):
    lower = HittingMetricsSerializer()
    median = HittingMetricsSerializer()
    upper = HittingMetricsSerializer()


class PitchingQuartilesSerializer(CamelCaseSerializer):
    lower = PitchingMetricsSerializer()
    median = PitchingMetricsSerializer()
    upper = PitchingMetricsSerializer()


class SummarySerializer(CamelCaseSerializer):
    qualified_count = serializers.IntegerField()
    freshman_share = serializers.FloatField(allow_null=True, help_text="Of at-bats or outs, from 0 to 1.")


class LevelHittingSerializer(SummarySerializer):
    qualifying_minimum = serializers.IntegerField(read_only=True, default=QUALIFYING_AT_BATS, help_text="At-bats.")
    quartiles = HittingQuartilesSerializer(allow_null=True)


class LevelPitchingSerializer(SummarySerializer):
    qualifying_minimum = serializers.IntegerField(read_only=True, default=QUALIFYING_INNINGS, help_text="Innings.")
    quartiles = PitchingQuartilesSerializer(allow_null=True)


class LevelStatsSerializer(CamelCaseSerializer):
    season = serializers.IntegerField()
    division = serializers.ChoiceField(Division.choices)
    program_count = serializers.IntegerField(help_text="Programs with stats in this season.")
    source_name = serializers.CharField(source="source")
    is_official = serializers.BooleanField()
    hitting = LevelHittingSerializer()
    pitching = LevelPitchingSerializer()


class ClassCountsSerializer(CamelCaseSerializer):
    freshman = serializers.IntegerField()
    sophomore = serializers.IntegerField()
    junior = serializers.IntegerField()
    senior = serializers.IntegerField()


class PositionGroupSummarySerializer(CamelCaseSerializer):
    group = serializers.ChoiceField(PositionGroup.choices)
    player_count = serializers.IntegerField()
    class_counts = ClassCountsSerializer()
    final_class_share = serializers.FloatField(allow_null=True, help_text="Of the group's at-bats or outs.")


class RosterHittingSerializer(SummarySerializer):
    median = HittingMetricsSerializer(allow_null=True)
    groups = PositionGroupSummarySerializer(many=True)


class RosterPitchingSerializer(SummarySerializer):
    median = PitchingMetricsSerializer(allow_null=True)
    groups = PositionGroupSummarySerializer(many=True)


class RosterSummarySerializer(CamelCaseSerializer):
    source_name = serializers.CharField(source="source")
    is_official = serializers.BooleanField()
    final_class = serializers.ChoiceField(ClassYear.choices, help_text="So at a two-year college, otherwise Sr.")
    hitting = RosterHittingSerializer()
    pitching = RosterPitchingSerializer()


class ProgramStatsSerializer(CamelCaseSerializer):
    season = serializers.IntegerField(allow_null=True)
    seasons = serializers.ListField(child=serializers.IntegerField(), help_text="Seasons with stats, latest first.")
    roster = RosterSummarySerializer(allow_null=True)
    level = LevelStatsSerializer(allow_null=True)
    results = PlayerStatSerializer(many=True)


class LevelSerializer(CamelCaseSerializer):
    division = serializers.ChoiceField(Division.choices)
    program_count = serializers.IntegerField(help_text="Programs in the directory today.")
    median_cost_in_state_usd = serializers.IntegerField(allow_null=True)
    median_cost_out_of_state_usd = serializers.IntegerField(allow_null=True)
    cost_year = serializers.CharField(allow_null=True, source="latest_cost_year")
    stats = LevelStatsSerializer(allow_null=True)


class LevelComparisonSerializer(CamelCaseSerializer):
    season = serializers.IntegerField(allow_null=True)
    seasons = serializers.ListField(child=serializers.IntegerField(), help_text="Seasons with stats, latest first.")
    results = LevelSerializer(many=True)
