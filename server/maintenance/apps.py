from django.apps import AppConfig
from django.contrib.admin import apps as admin_apps


class MaintenanceConfig(AppConfig):
    name = "maintenance"


class MaintainerAdminConfig(admin_apps.AdminConfig):
    """Replaces "django.contrib.admin" in INSTALLED_APPS."""

    default = False
    default_site = "maintenance.site.MaintainerSite"
