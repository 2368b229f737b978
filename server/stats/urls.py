from django.urls import path

from stats.views import LevelComparisonView, ProgramStatsView

urlpatterns = [
    path("programs/<slug:id>/stats", ProgramStatsView.as_view()),
    path("stats/levels", LevelComparisonView.as_view()),
]
