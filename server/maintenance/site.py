from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.template.response import TemplateResponse

from alerts.models import CoachChangeAlert
from directory.models import Event, Program
from directory.queries import get_earliest_current_date

APP_ORDER = ("alerts", "directory", "stats", "maintenance", "accounts")


class MaintainerSite(admin.AdminSite):
    """The admin site. No model that holds a player's data is registered with it."""

    site_header = "Leadoff"
    site_title = "Leadoff directory"
    index_title = "Overview"
    index_template = "maintenance/overview.html"
    site_url = None

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        return sorted(super().get_app_list(request, app_label), key=lambda app: APP_ORDER.index(app["app_label"]))

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> TemplateResponse:
        programs = Program.objects.filter(active=True)
        counts = {
            "unpublished_alert_count": CoachChangeAlert.objects.filter(published_at=None).count(),
            "program_count": programs.count(),
            "unstaffed_program_count": programs.exclude(staff__active=True).count(),
            "event_count": Event.objects.filter(active=True, end_date__gte=get_earliest_current_date()).count(),
        }
        formatted_counts = {name: f"{count:,}" for name, count in counts.items()}
        return super().index(request, {**formatted_counts, **(extra_context or {})})
