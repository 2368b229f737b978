import io

import pytest

from tables.errors import TableError
from tables.imports import Importer, ImportReport, run_import


def import_lines(importer: Importer, *lines: str, dry_run: bool = False) -> ImportReport:
    return run_import(importer=importer, file=io.BytesIO("\n".join(lines).encode()), dry_run=dry_run)


def list_import_issues(importer: Importer, *lines: str) -> list[str]:
    with pytest.raises(TableError) as error:
        import_lines(importer, *lines)
    return [str(issue) for issue in error.value.issues]
