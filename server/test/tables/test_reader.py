import csv
import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tables.cells import parse_integer
from tables.errors import TableError
from tables.reader import MAX_ISSUE_COUNT, parse_rows, read_table


def open_table(content: bytes):
    return read_table(
        io.BytesIO(content), required=["name", "home_runs"], optional=["team"], aliases={"hr": "home_runs"}
    )


def read_players(content: bytes):
    return parse_rows(
        open_table(content), lambda row: (row.get_text("name"), row.parse_required("home_runs", parse_integer))
    )


def read_issues(content: bytes):
    with pytest.raises(TableError) as error:
        read_players(content)
    return [str(issue) for issue in error.value.issues]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name,home_runs\nPeña,7\n", id="clean"),
        pytest.param("\ufeffname,home_runs\nPeña,7\n", id="byte-order mark"),
        pytest.param("name,home_runs\r\nPeña,7\r\n", id="CRLF"),
        pytest.param("name,home_runs\rPeña,7", id="CR"),
        pytest.param("name;home_runs\nPeña;7\n", id="semicolons"),
        pytest.param("name\thome_runs\nPeña\t7\n", id="tabs"),
        pytest.param("sep=;\nname;home_runs\nPeña;7\n", id="sep line"),
        pytest.param(" NAME , Home Runs \n Peña , 7 \n", id="case and spacing"),
        pytest.param("HR,Name\n7,Peña\n", id="alias and column order"),
        pytest.param("Spring roster, 2027\n\nname,home_runs\nPeña,7\n", id="title"),
        pytest.param("Team\nname;home_runs\nPeña;7\n", id="title that is a column name"),
        pytest.param("name,home_runs\n\n,\nPeña,7\n , \n", id="empty rows"),
        pytest.param("name,home_runs,,\nPeña,7,,\n", id="empty columns"),
        pytest.param("name,home_runs,team\nPeña,7\n", id="short row"),
        pytest.param('"name", "home_runs"\n"Peña", "7"\n', id="quoted"),
        pytest.param("name,home_runs\nPeña,7\nname,home_runs\n", id="repeated header"),
    ],
)
def test_reads_a_file_as_a_spreadsheet_saves_it(text):
    assert read_players(text.encode()) == [("Peña", 7)]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16", "utf-16-le"])
def test_rejects_another_encoding(encoding):
    issues = read_issues("name,home_runs\nPeña,7\n".encode(encoding))

    assert issues == ['The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".']


def test_removes_invisible_characters_from_every_cell():
    assert read_players("name,home_runs\n\u202aPat\u202c,7\u200b\n".encode()) == [("Pat", 7)]


def test_cell_of_invisible_characters_is_blank():
    assert read_issues("name,home_runs\nPat,\u200b\n".encode()) == ['Row 2, column "home_runs": A value is required.']


def test_rejects_a_nul_character():
    assert "not UTF-8 text" in read_issues(b"name,home_runs\nA\0,7\n")[0]


@pytest.mark.parametrize("content", [b"", b"Pat,7\n"])
def test_lists_the_required_columns_when_there_is_no_header(content):
    assert read_issues(content) == ["No header row was found. Required columns: name, home_runs."]


def test_names_a_missing_column():
    assert read_issues(b"name,team\nPat,A\n") == [
        'Row 1, column "home_runs": This required column is missing from the header.'
    ]


def test_rejects_two_labels_for_one_column():
    assert read_issues(b"name,home_runs,HR\nPat,7,8\n") == [
        'Row 1, column "HR": An earlier column already holds "home_runs". Remove one.'
    ]


def test_rejects_a_header_without_rows():
    assert read_issues(b"name,home_runs\n") == ["The file has a header and no data rows."]


def test_locates_each_issue_as_a_spreadsheet_shows_it():
    issues = read_issues(b'Title\n\nName,HR\n"Two\nlines",x\n\nSam,\n')

    assert issues == [
        'Row 4, column "HR": "x" is not a number of 0 or more.',
        'Row 6, column "HR": A value is required.',
    ]


def test_rejects_a_row_that_an_unquoted_comma_lengthens():
    assert read_issues(b"name,home_runs\nPat,1,250\n")[0].startswith('Row 2: "250" is past the header\'s last column.')


def test_rejects_an_unclosed_quotation_mark():
    assert read_issues(b'name,home_runs\n"Pat,7\nSam,8\n')[0].startswith("Row 2: The row is not valid CSV")


@pytest.mark.parametrize("malformed_row", [b"Sam,1,250", b'"Sam,8'])
def test_malformed_row_keeps_the_issues_of_earlier_rows(malformed_row):
    issues = read_issues(b"name,home_runs\nPat,many\n" + malformed_row)

    assert [issue[:5] for issue in issues] == ["Row 2", "Row 3"]


def test_stops_checking_at_the_issue_limit():
    issues = read_issues(b"name,home_runs\n" + b"Pat,x\n" * 500)

    assert issues[MAX_ISSUE_COUNT:] == ["Rows after row 101 were not checked."]


def test_lists_unknown_columns():
    assert open_table(b"name,Shoe size,home_runs,\n").ignored_labels == ["Shoe size"]


@given(name=st.text(' ,;\t"\nañ').map(str.strip), delimiter=st.sampled_from(",;\t"))
def test_reads_back_any_cell_that_the_csv_module_writes(name, delimiter):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows([["name", "home_runs"], [name, 7]])

    assert read_players(output.getvalue().encode()) == [(name, 7)]


@given(st.binary(), st.text(',;"\r\n 7.é'))
def test_raises_only_table_errors(prefix, rows):
    with suppress(TableError):
        read_players(prefix + b"name,home_runs\n" + rows.encode())
