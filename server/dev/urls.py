from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import DevMailView, DevPushesView, DevSessionsView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/sessions", DevSessionsView.as_view()),
    path("dev/mail", DevMailView.as_view()),
    path("dev/pushes", DevPushesView.as_view()),
    path("", include("config.urls")),
]
