from django.urls import path

from analytics.views import AnalyticsEventsView

urlpatterns = [path("analytics/events", AnalyticsEventsView.as_view())]
