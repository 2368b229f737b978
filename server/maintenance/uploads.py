import logging
from dataclasses import asdict

from django.db import transaction

from core.locks import try_acquire_transaction_lock
from directory.program_import import import_programs
from maintenance.event_import import import_events
from maintenance.models import Upload, UploadKind, UploadStatus
from maintenance.staff_import import import_staff
from stats.importing import import_stats
from tables.errors import TableError, TableIssue
from tables.imports import Importer, ImportReport, run_import

logger = logging.getLogger(__name__)

IMPORTERS: dict[str, Importer] = {
    UploadKind.STAFF: import_staff,
    UploadKind.EVENTS: import_events,
    UploadKind.PROGRAMS: import_programs,
    UploadKind.STATS: import_stats,
}


@transaction.atomic
def process_next_upload() -> bool:
    """Run the oldest queued upload, unless another worker is running one. Return whether it ran."""
    if not try_acquire_transaction_lock("upload-queue"):
        return False
    upload = Upload.objects.filter(status=UploadStatus.QUEUED).order_by("id").first()
    if upload is None:
        return False

    try:
        report = _import_upload(upload)
    except TableError as error:
        upload.status = UploadStatus.FAILED
        upload.summary = "Nothing was imported"
        upload.details = {"issues": [asdict(issue) for issue in error.issues]}
    else:
        upload.status = UploadStatus.CHECKED if upload.dry_run else UploadStatus.IMPORTED
        upload.summary = report.format_summary()
        upload.details = {"changes": [asdict(change) for change in report.list_changes()], "notes": report.notes}
    upload.save(update_fields=["status", "summary", "details"])
    return True


def _import_upload(upload: Upload) -> ImportReport:
    try:
        with upload.file.open("rb") as file:
            return run_import(importer=IMPORTERS[upload.kind], file=file, dry_run=upload.dry_run)
    except TableError:
        raise
    except Exception as error:
        # An upload that stayed queued after a storage or importer fault would block every later upload.
        logger.exception("Upload %s failed", upload.pk)
        issue = TableIssue("The server could not process the file. Upload it again; the server log has the cause.")
        raise TableError([issue]) from error
