from collections import Counter

from tables.imports import MAX_LISTED_CHANGES_PER_ACTION, Action, Change, ImportReport


def test_lists_deactivations_before_additions():
    report = ImportReport()
    report.add_record(Action.ADDED, "Sam")
    report.add_record(Action.DEACTIVATED, "Pat")

    assert report.list_changes() == [Change(Action.DEACTIVATED, "Pat"), Change(Action.ADDED, "Sam")]


def test_counts_the_changes_that_it_does_not_list():
    report = ImportReport(counts=Counter({Action.ADDED: MAX_LISTED_CHANGES_PER_ACTION + 1_000}))

    assert report.list_changes() == [Change(Action.ADDED, "1,000 more")]
