from django.contrib.auth.admin import UserAdmin
from django.forms import ModelForm
from django.http import HttpRequest

from accounts.models import Maintainer


class MaintainerAdmin(UserAdmin[Maintainer]):
    """Every maintainer has the same access, so the form has no groups or permissions."""

    fieldsets = ((None, {"fields": ("username", "password", "first_name", "last_name", "email", "is_active")}),)
    list_display = ("username", "first_name", "last_name", "email", "is_active", "last_login")
    list_filter = ("is_active",)

    def save_model(self, request: HttpRequest, obj: Maintainer, form: ModelForm[Maintainer], change: bool) -> None:
        obj.is_staff = obj.is_superuser = True
        super().save_model(request, obj, form, change)
