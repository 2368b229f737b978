from django.urls import path

from alerts.views import AlertListView, CurrentDeviceView

urlpatterns = [
    path("alerts", AlertListView.as_view()),
    path("devices/current", CurrentDeviceView.as_view()),
]
