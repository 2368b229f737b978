from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("analytics.urls")),
    path("", include("recruiting.urls")),
    path("", include("directory.urls")),
    path("", include("stats.urls")),
    path("", include("drafting.urls")),
    path("", include("alerts.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
