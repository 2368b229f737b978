from datetime import timedelta
from pathlib import Path

import pytest
from django.contrib.staticfiles import finders
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from pytest_django.asserts import assertContains, assertNotContains

from directory.models import StaffMember
from maintenance.models import Upload, UploadKind
from maintenance.tasks import delete_expired_uploads, process_queued_uploads
from maintenance.uploads import process_next_upload
from test.concurrency import run_during_transaction
from test.directory.factories import ProgramFactory
from test.maintenance.factories import STAFF_FILE, UploadFactory

pytestmark = pytest.mark.usefixtures("program")

UPLOADS_URL = "/admin/maintenance/upload"


def post_file(client, content=STAFF_FILE, *, kind="staff", dry_run=False):
    return client.post(
        f"{UPLOADS_URL}/add/", {"kind": kind, "file": SimpleUploadedFile("spring.csv", content), "dry_run": dry_run}
    )


@pytest.fixture
def upload_file(admin_client, django_capture_on_commit_callbacks):
    """Return a function that uploads a file, runs its task and returns the result page."""

    def upload_and_process(*args, **kwargs):
        with django_capture_on_commit_callbacks(execute=True):
            response = post_file(admin_client, *args, **kwargs)
        return admin_client.get(response.url)

    return upload_and_process


@pytest.mark.parametrize("kind", UploadKind.values)
def test_imports_the_sample_of_each_kind(upload_file, kind):
    ProgramFactory(id="example-state-tx")

    upload_file(Path(finders.find(f"maintenance/samples/{kind}.csv")).read_bytes(), kind=kind)

    assert Upload.objects.get().status == "imported"


def test_keeps_the_file_in_the_default_storage(upload_file):
    upload_file()

    with default_storage.open(Upload.objects.get().file.name) as file:
        assert file.read() == STAFF_FILE


def test_dry_run_shows_the_changes(upload_file):
    assertContains(upload_file(dry_run=True), "Pat Lee (Head Coach) at Lake")


def test_dry_run_saves_nothing(upload_file):
    upload_file(dry_run=True)

    assert not StaffMember.objects.exists()


def test_confirming_a_dry_run_imports_the_file(upload_file, admin_client, django_capture_on_commit_callbacks):
    upload_file(dry_run=True)

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(f"{UPLOADS_URL}/{Upload.objects.get().pk}/confirm/")

    assert StaffMember.objects.get().name == "Pat Lee"


def test_confirming_an_imported_file_queues_nothing(upload_file, admin_client):
    upload_file()

    admin_client.post(f"{UPLOADS_URL}/{Upload.objects.get().pk}/confirm/")

    assert Upload.objects.get().status == "imported"


def test_confirming_requires_a_maintainer(upload_file, client):
    upload_file(dry_run=True)

    client.post(f"{UPLOADS_URL}/{Upload.objects.get().pk}/confirm/")

    assert Upload.objects.get().status == "checked"


def test_shows_the_row_and_column_of_an_issue(upload_file):
    page = upload_file(b"program,name,Title\nlake-tx,Pat Lee,\n")

    assertContains(page, "<tr><td>2</td><td>Title</td><td>A value is required.</td></tr>", html=True)


def test_escapes_the_text_of_the_file(upload_file):
    page = upload_file(b"program,name,title\nlake-tx,<b>Pat</b>,Coach\n")

    assertNotContains(page, "<b>Pat</b>")


def test_rejects_a_file_above_the_size_limit(admin_client, monkeypatch):
    monkeypatch.setattr("maintenance.models.MAX_IMPORT_FILE_BYTES", 10)

    assertContains(post_file(admin_client), "The file exceeds the limit")


def test_periodic_task_runs_an_upload_whose_message_was_lost(admin_client):
    post_file(admin_client)

    process_queued_uploads()

    assert Upload.objects.get().status == "imported"


def test_unreadable_upload_does_not_block_the_next(admin_client):
    post_file(admin_client)
    default_storage.delete(Upload.objects.get().file.name)
    post_file(admin_client)

    process_queued_uploads()

    assert list(Upload.objects.order_by("id").values_list("status", flat=True)) == ["failed", "imported"]


@pytest.mark.django_db(transaction=True)
def test_second_worker_does_not_wait_for_a_running_import():
    UploadFactory.create_batch(2)

    assert not run_during_transaction(process_next_upload, process_queued_uploads).was_blocked


def test_cleanup_deletes_uploads_after_90_days(clock):
    UploadFactory()
    clock.shift(timedelta(days=90))
    recent_upload = UploadFactory()

    delete_expired_uploads()

    assert list(Upload.objects.all()) == [recent_upload]


def test_cleanup_deletes_the_stored_file(clock):
    storage_path = UploadFactory().file.name
    clock.shift(timedelta(days=90))

    delete_expired_uploads()

    assert not default_storage.exists(storage_path)
