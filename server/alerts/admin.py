from collections.abc import Iterable
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.forms import ModelForm, Textarea
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from alerts.models import CoachChangeAlert
from alerts.publishing import publish_alerts


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("unpublished", "Needs review"), ("published", "Published")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[CoachChangeAlert]) -> QuerySet[CoachChangeAlert]:
        return queryset.filter(published_at__isnull=self.value() == "unpublished") if self.value() else queryset


class CoachChangeAlertForm(ModelForm[CoachChangeAlert]):
    class Meta:
        widgets = {"message": Textarea(attrs={"rows": 3, "class": "vLargeTextField"})}


@admin.register(CoachChangeAlert)
class CoachChangeAlertAdmin(admin.ModelAdmin[CoachChangeAlert]):
    form = CoachChangeAlertForm
    fields = ("program", "old_staff", "new_staff", "title", "message", "published_at")
    autocomplete_fields = ("program", "old_staff", "new_staff")
    list_display = ("__str__", "message", "get_status")
    list_filter = (StatusFilter, "program__division")
    list_select_related = ("program",)
    search_fields = ("program__name", "program__short_name", "title", "message")
    # PostgreSQL sorts nulls first in descending order, which puts unpublished alerts on top.
    ordering = ("-published_at", "-created_at")
    actions = ("publish_selected",)

    def get_readonly_fields(self, request: HttpRequest, obj: CoachChangeAlert | None = None) -> tuple[str, ...]:
        is_published = obj is not None and obj.published_at is not None
        return ("program", "old_staff", "new_staff", "published_at") if is_published else ("published_at",)

    def save_model(self, request: HttpRequest, obj: CoachChangeAlert, form: CoachChangeAlertForm, change: bool) -> None:
        # Saving every field would reset `published_at` if another maintainer has published the alert meanwhile.
        obj.save(update_fields=form.changed_data if change else None)
        if "_publish" in request.POST and self.has_change_permission(request):
            self.publish_and_report(request, [obj.pk])

    @admin.display(description="Status", ordering="published_at")
    def get_status(self, alert: CoachChangeAlert) -> str:
        return "Published" if alert.published_at else "Needs review"

    @admin.action(description="Publish selected alerts", permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[CoachChangeAlert]) -> None:
        self.publish_and_report(request, queryset.values_list("pk", flat=True))

    def publish_and_report(self, request: HttpRequest, alert_ids: Iterable[UUID]) -> None:
        if alert_count := publish_alerts(alert_ids=alert_ids):
            self.message_user(request, f"Published {alert_count} alert{pluralize(alert_count)}.", messages.SUCCESS)
        else:
            self.message_user(request, "Already published. No push was sent.", messages.WARNING)
