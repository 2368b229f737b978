import re
from contextlib import suppress
from datetime import UTC, date, datetime

from tables.errors import quote_value

TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M)?$", re.IGNORECASE)
NUMERIC_DATE = re.compile(r"(\d{1,2})([./-])\d{1,2}\2(\d{2}|\d{4})")
DATE_SEPARATOR = re.compile(r"[\s,./-]+")
DATE_FORMATS = (
    *("%Y %m %d", "%m %d %Y", "%m %d %y"),
    *("%b %d %Y", "%B %d %Y", "%A %B %d %Y"),
    *("%d %b %Y", "%d %B %Y", "%d %b %y"),
)
MONTH_COUNT = 12


def parse_date(text: str) -> date:
    """Parse an ISO date, a US date (month first) or a date with a month name. A local time after it is ignored."""
    date_text = TIME_SUFFIX.sub("", text)
    numeric_date = NUMERIC_DATE.fullmatch(date_text)
    if numeric_date and (numeric_date[2] == "." or int(numeric_date[1]) > MONTH_COUNT):
        raise ValueError(f"{quote_value(text)} may have the day first. Write dates as 2027-06-25 or 6/25/2027.")
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(DATE_SEPARATOR.sub(" ", date_text), date_format).replace(tzinfo=UTC).date()
    raise ValueError(f"{quote_value(text)} is not a date. Write dates as 2027-06-25 or 6/25/2027.")


class DateParser:
    """`parse_date` for the cells of one file. `notes` says how the first date with two possible readings was read."""

    def __init__(self) -> None:
        self.notes: list[str] = []

    def __call__(self, text: str) -> date:
        value = parse_date(text)
        is_ambiguous = NUMERIC_DATE.match(text) and value.day <= MONTH_COUNT and value.day != value.month
        if is_ambiguous and not self.notes:
            self.notes.append(f"Dates are read month first: {quote_value(text)} is {value:%B} {value.day}.")
        return value
