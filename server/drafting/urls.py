from django.urls import path

from drafting.views import DraftingStatusView, DraftView

urlpatterns = [
    path("ai/draft", DraftView.as_view()),
    path("ai/status", DraftingStatusView.as_view()),
]
