from django.urls import path

from recruiting.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
