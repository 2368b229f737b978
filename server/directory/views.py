from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import convert_to_camel_case, validate_input
from directory.queries import get_filter_options, get_program_details
from directory.search import SUMMARY_FIELD_NAMES, ProgramQuery, search_programs
from directory.serializers import (
    ProgramDetailListSerializer,
    ProgramDetailSerializer,
    ProgramFiltersSerializer,
    ProgramIdsSerializer,
    ProgramPageSerializer,
    ProgramQuerySerializer,
)

# Shared by all requests: run_validation and to_representation keep no state, and cost less than building the fields.
QUERY_SERIALIZER = ProgramQuerySerializer()
DETAIL_SERIALIZER = ProgramDetailSerializer()
SUMMARY_KEYS = [convert_to_camel_case(name) for name in SUMMARY_FIELD_NAMES]


class ProgramListView(APIView):
    @extend_schema(operation_id="searchPrograms", parameters=[ProgramQuerySerializer], responses=ProgramPageSerializer)
    def get(self, request: Request) -> Response:
        """Search and filter the directory, 50 programs a page."""
        query = ProgramQuery(**QUERY_SERIALIZER.run_validation(request.query_params))
        page = search_programs(query)
        # Every summary field is a JSON type in the database, so the rows skip model and serializer instances.
        results = [dict(zip(SUMMARY_KEYS, row, strict=True)) for row in page.rows]
        return Response({"count": page.count, "nextPage": page.next_page, "results": results})


class ProgramFiltersView(APIView):
    @extend_schema(operation_id="getProgramFilters", responses=ProgramFiltersSerializer)
    def get(self, request: Request) -> Response:
        """List the states and conferences that have a program."""
        return Response(ProgramFiltersSerializer(get_filter_options()).data)


class ProgramDetailListView(APIView):
    @extend_schema(operation_id="getPrograms", parameters=[ProgramIdsSerializer], responses=ProgramDetailListSerializer)
    def get(self, request: Request) -> Response:
        """Return the details of up to 50 programs. Unknown ids are omitted."""
        program_ids = validate_input(ProgramIdsSerializer, request.query_params)["ids"]
        programs = get_program_details().filter(id__in=program_ids).order_by("id")
        return Response(ProgramDetailListSerializer({"results": programs}).data)


class ProgramDetailView(APIView):
    @extend_schema(operation_id="getProgram", responses=ProgramDetailSerializer)
    def get(self, request: Request, id: str) -> Response:
        """Return a program with its current staff and upcoming events."""
        return Response(DETAIL_SERIALIZER.to_representation(get_object_or_404(get_program_details(), id=id)))
