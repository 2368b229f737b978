from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from directory.models import Event
from directory.queries import get_earliest_current_date


class DateFilter(admin.SimpleListFilter):
    title = "date"
    parameter_name = "date"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("upcoming", "Upcoming"), ("past", "Past")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Event]) -> QuerySet[Event]:
        match self.value():
            case "upcoming":
                return queryset.filter(end_date__gte=get_earliest_current_date())
            case "past":
                return queryset.filter(end_date__lt=get_earliest_current_date())
            case _:
                return queryset


class EventAdmin(admin.ModelAdmin[Event]):
    autocomplete_fields = ("program",)
    list_display = ("name", "program", "kind", "start_date", "end_date", "cost_usd", "active")
    list_filter = (DateFilter, "kind", "active", "program__division")
    list_select_related = ("program",)
    ordering = ("-start_date",)
    search_fields = ("name", "location", "program__name", "program__short_name")
    search_help_text = "Event, location or school"
