from typing import Any

from django.contrib import admin
from django.db import transaction
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest

from stats.lines import HittingLine, PitchingLine, convert_outs_to_innings
from stats.models import PlayerStat, TeamSeason
from stats.storage import get_levels, refresh_levels

PLAYER_SUMMARY_FIELDS = ("position", "class_year", "at_bats", "hits", "home_runs", "get_innings", "strikeouts")


class InningsColumnMixin:
    @admin.display(description="Innings", ordering="outs")
    def get_innings(self, stat: PlayerStat) -> float:
        return convert_outs_to_innings(stat.outs)


class PlayerStatInline(InningsColumnMixin, admin.TabularInline[PlayerStat, TeamSeason]):
    """A read-only list that links to PlayerStatAdmin, where every edit refreshes the level."""

    model = PlayerStat
    fields = readonly_fields = PLAYER_SUMMARY_FIELDS
    ordering = ("-at_bats", "-outs")
    show_change_link = True
    can_delete = False
    max_num = 0


@admin.register(TeamSeason)
class TeamSeasonAdmin(admin.ModelAdmin[TeamSeason]):
    list_display = ("program", "season", "division", "source", "is_official")
    list_filter = ("season", "division", "is_official")
    search_fields = ("program__name", "program__short_name", "=season")
    ordering = ("program__sort_name", "-season")
    autocomplete_fields = ("program",)
    inlines = (PlayerStatInline,)

    def get_queryset(self, request: HttpRequest) -> QuerySet[TeamSeason]:
        return super().get_queryset(request).select_related("program")

    def save_model(self, request: HttpRequest, obj: TeamSeason, form: ModelForm[Any], change: bool) -> None:
        previous_levels = get_levels(TeamSeason.objects.filter(id=obj.id))
        obj.save()
        refresh_levels(levels=previous_levels | get_levels([obj]))

    def delete_model(self, request: HttpRequest, obj: TeamSeason) -> None:
        self.delete_queryset(request, TeamSeason.objects.filter(id=obj.id))

    @transaction.atomic
    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[TeamSeason]) -> None:
        levels = get_levels(queryset)
        queryset.delete()
        refresh_levels(levels=levels)


@admin.register(PlayerStat)
class PlayerStatAdmin(InningsColumnMixin, admin.ModelAdmin[PlayerStat]):
    list_display = ("team_season", "jersey", *PLAYER_SUMMARY_FIELDS)
    list_filter = ("team_season__season", "team_season__division", "position", "class_year")
    list_select_related = ("team_season__program",)
    search_fields = ("team_season__program__name", "team_season__program__short_name", "=jersey")
    search_help_text = "A school, with or without a jersey number: Angelo State 12"
    autocomplete_fields = ("team_season",)
    fieldsets = (
        (None, {"fields": ("team_season", "jersey", "position", "class_year", "throws")}),
        ("Hitting", {"fields": HittingLine._fields}),
        ("Pitching", {"fields": PitchingLine._fields}),
    )

    def save_model(self, request: HttpRequest, obj: PlayerStat, form: ModelForm[Any], change: bool) -> None:
        team_season_ids = [obj.team_season_id, form.initial.get("team_season")]
        obj.save()
        refresh_levels(levels=get_levels(TeamSeason.objects.filter(id__in=team_season_ids)))

    def delete_model(self, request: HttpRequest, obj: PlayerStat) -> None:
        self.delete_queryset(request, PlayerStat.objects.filter(id=obj.id))

    @transaction.atomic
    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[PlayerStat]) -> None:
        levels = get_levels(TeamSeason.objects.filter(id__in=queryset.values("team_season")))
        queryset.delete()
        refresh_levels(levels=levels)
