from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import validate_input
from stats.levels import compare_levels
from stats.program_stats import get_program_stats
from stats.serializers import LevelComparisonSerializer, ProgramStatsSerializer, SeasonQuerySerializer

# Shared by all requests, so that its nested serializers build their fields once. to_representation keeps no state.
STATS_SERIALIZER = ProgramStatsSerializer()


class ProgramStatsView(APIView):
    @extend_schema(operation_id="getProgramStats", parameters=[SeasonQuerySerializer], responses=ProgramStatsSerializer)
    def get(self, request: Request, id: str) -> Response:
        """Return a program's players for one season, by default its latest, with its level's quartiles."""
        query = validate_input(SeasonQuerySerializer, request.query_params)
        return Response(STATS_SERIALIZER.to_representation(get_program_stats(program_id=id, **query)))


class LevelComparisonView(APIView):
    @extend_schema(operation_id="getLevels", parameters=[SeasonQuerySerializer], responses=LevelComparisonSerializer)
    def get(self, request: Request) -> Response:
        """Compare the divisions in one season."""
        query = validate_input(SeasonQuerySerializer, request.query_params)
        return Response(LevelComparisonSerializer(compare_levels(**query)).data)
