import runpy

import pytest

from directory.models import StaffMember
from maintenance.tasks import process_queued_uploads
from test.loopback import LoopbackResponse, serve_http
from test.maintenance.factories import STAFF_FILE, UploadFactory

pytestmark = pytest.mark.usefixtures("program")


class S3Server:
    """Stores and returns whole objects by path. It checks no signature."""

    def __init__(self):
        self.objects = {}

    def handle_request(self, request):
        if request.method == "PUT":
            self.objects[request.path] = request.content
            return LoopbackResponse()
        if request.path not in self.objects:
            return LoopbackResponse(status_code=404)
        return LoopbackResponse(self.objects[request.path])


@pytest.fixture
def s3_server(settings, monkeypatch):
    server = S3Server()
    with serve_http(server.handle_request) as url:
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        monkeypatch.setenv("S3_ENDPOINT_URL", url)
        monkeypatch.setenv("S3_BUCKET_NAME", "imports")
        monkeypatch.setenv("S3_ACCESS_KEY_ID", "test-key-id")
        monkeypatch.setenv("S3_SECRET_ACCESS_KEY", "test-secret")
        settings.STORAGES = runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))["STORAGES"]
        yield server


def test_upload_is_stored_in_the_bucket(s3_server):
    upload = UploadFactory()

    assert s3_server.objects == {f"/imports/{upload.file.name}": STAFF_FILE}


def test_worker_imports_from_the_bucket(s3_server):
    UploadFactory()

    process_queued_uploads()

    assert StaffMember.objects.get().name == "Pat Lee"
