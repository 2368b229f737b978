from typing import Any

from django.contrib import admin
from django.contrib.postgres.forms import SimpleArrayField
from django.db.models import QuerySet
from django.forms import CharField, ModelForm, Textarea
from django.http import HttpRequest

from directory.models import Program
from directory.search import build_text_condition
from directory.search_text import split_keywords
from maintenance.admin.staff import StaffMemberInline, save_staff_forms


class StaffFilter(admin.SimpleListFilter):
    title = "staff"
    parameter_name = "staff"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("none", "No active staff")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Program]) -> QuerySet[Program]:
        return queryset.exclude(staff__active=True) if self.value() else queryset


class ProgramForm(ModelForm[Program]):
    # The default delimiter is a comma, which also occurs in names.
    aliases = SimpleArrayField(
        CharField(),
        delimiter="\n",
        required=False,
        widget=Textarea(attrs={"rows": 3}),
        help_text="Other names that search should find, one per line.",
    )


class ProgramAdmin(admin.ModelAdmin[Program]):
    form = ProgramForm
    fieldsets = (
        (None, {"fields": ("id", "name", "short_name", "aliases", "active")}),
        ("Team", {"fields": ("division", "conference", "nickname", "primary_color", "athletics_url", "ncaa_id")}),
        ("School", {"fields": ("city", "state", "public", "enrollment", "website_url")}),
        ("Cost of attendance", {"fields": ("cost_in_state_usd", "cost_out_of_state_usd", "cost_year")}),
    )
    inlines = (StaffMemberInline,)
    list_display = ("short_name", "division", "conference", "city", "state", "active")
    list_filter = ("division", StaffFilter, "active", "state")
    ordering = ("sort_name", "id")
    search_fields = ("id", "conference")
    search_help_text = "School, mascot, city, conference or slug"

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Program], search_term: str
    ) -> tuple[QuerySet[Program], bool]:
        programs, may_have_duplicates = super().get_search_results(request, queryset, search_term)
        if keywords := split_keywords(search_term):
            programs |= queryset.filter(build_text_condition(keywords))
        return programs, may_have_duplicates

    def get_readonly_fields(self, request: HttpRequest, obj: Program | None = None) -> tuple[str, ...]:
        return ("id",) if obj else ()

    def has_delete_permission(self, request: HttpRequest, obj: Program | None = None) -> bool:
        # Players' records refer to the slug, so a program is deactivated instead.
        return False

    def save_formset(self, request: HttpRequest, form: ProgramForm, formset: Any, change: bool) -> None:
        # Without commit, this only fills the lists from which the admin writes its history entry.
        formset.save(commit=False)
        save_staff_forms(request, [staff_form for staff_form in formset.forms if staff_form.has_changed()])
