from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.forms import ModelForm
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST

from core.task_queue import enqueue_on_commit
from maintenance.models import Upload, UploadStatus
from maintenance.tasks import process_queued_uploads


class UploadAdmin(admin.ModelAdmin[Upload]):
    fields = ("kind", "file", "dry_run")
    radio_fields = {"kind": admin.HORIZONTAL}
    list_display = ("file_name", "kind", "status", "summary", "uploaded_by", "uploaded_at")
    list_filter = ("kind", "status")
    list_select_related = ("uploaded_by",)
    ordering = ("-id",)
    search_fields = ("file_name",)
    add_form_template = "maintenance/upload_form.html"
    change_form_template = "maintenance/upload_result.html"

    def has_change_permission(self, request: HttpRequest, obj: Upload | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Upload | None = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.confirm_import))
        return [path("<int:upload_id>/confirm/", view, name="maintenance_upload_confirm"), *super().get_urls()]

    def save_model(self, request: HttpRequest, obj: Upload, form: ModelForm[Upload], change: bool) -> None:
        obj.file_name = form.cleaned_data["file"].name
        obj.uploaded_by_id = request.user.pk
        obj.save()
        enqueue_on_commit(process_queued_uploads)

    def response_add(self, request: HttpRequest, obj: Upload, post_url_continue: Any = None) -> HttpResponse:
        return redirect("admin:maintenance_upload_change", obj.pk)

    def confirm_import(self, request: HttpRequest, upload_id: int) -> HttpResponse:
        """Queue the real import of a file whose dry run succeeded. A repeated request queues nothing."""
        if not self.has_add_permission(request):
            raise PermissionDenied
        checked_upload = Upload.objects.filter(id=upload_id, status=UploadStatus.CHECKED)
        if checked_upload.update(status=UploadStatus.QUEUED, dry_run=False):
            enqueue_on_commit(process_queued_uploads)
        return redirect("admin:maintenance_upload_change", upload_id)
