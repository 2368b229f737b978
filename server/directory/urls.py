from django.urls import path

from directory.views import ProgramDetailListView, ProgramDetailView, ProgramFiltersView, ProgramListView

urlpatterns = [
    path("programs", ProgramListView.as_view()),
    path("programs/details", ProgramDetailListView.as_view()),
    path("programs/filters", ProgramFiltersView.as_view()),
    path("programs/<slug:id>", ProgramDetailView.as_view()),
]
