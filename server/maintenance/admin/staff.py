from collections.abc import Sequence

from django.contrib import admin, messages
from django.forms import ModelForm
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from directory.models import Program, StaffMember
from maintenance.staff import save_staff
from maintenance.staff_matching import are_names_similar


def save_staff_forms(request: HttpRequest, forms: Sequence[ModelForm[StaffMember]]) -> None:
    """Save the instances of `forms` together, and tell the maintainer which alerts that did or did not create."""
    for alert in save_staff(members=[form.instance for form in forms]):
        url = reverse("admin:alerts_coachchangealert_change", args=[alert.pk])
        messages.warning(request, format_html('A new alert needs your review: <a href="{}">{}</a>.', url, alert))
    for form in forms:
        previous_name, name = form.initial.get("name"), form.instance.name
        if previous_name and not are_names_similar(previous_name, name):
            messages.warning(
                request,
                f"{previous_name} was renamed to {name}, which creates no alert. If this is another person, "
                f"restore the name, clear Active and add {name} as a new staff member.",
            )


class StaffMemberInline(admin.TabularInline[StaffMember, Program]):
    model = StaffMember
    fields = ("name", "title", "role", "email", "phone", "active")
    ordering = ("-active", "role", "name")
    extra = 0
    can_delete = False
    show_change_link = True


class StaffMemberAdmin(admin.ModelAdmin[StaffMember]):
    fieldsets = (
        (
            None,
            {
                "fields": ("program", "name", "title", "role", "email", "phone", "social", "started_at", "active"),
                "description": "When a coach leaves, clear Active. Delete is for mistakes, and creates no alert.",
            },
        ),
    )
    autocomplete_fields = ("program",)
    list_display = ("name", "title", "program", "role", "email", "active")
    list_filter = ("active", "role", "program__division")
    list_select_related = ("program",)
    ordering = ("program__sort_name", "-active", "role", "name")
    search_fields = ("name", "title", "email", "program__name", "program__short_name")
    search_help_text = "Name, title, email or school"

    def get_readonly_fields(self, request: HttpRequest, obj: StaffMember | None = None) -> tuple[str, ...]:
        # A move to another school is a departure and an arrival, each with its own alert.
        return ("program",) if obj else ()

    def save_model(self, request: HttpRequest, obj: StaffMember, form: ModelForm[StaffMember], change: bool) -> None:
        save_staff_forms(request, [form])
