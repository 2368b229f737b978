import pytest

from test.directory.factories import ProgramFactory, StaffMemberFactory


@pytest.fixture
def program(db):
    return ProgramFactory(id="lake-tx", short_name="Lake", name="Lake College")


@pytest.fixture
def head_coach(program):
    return StaffMemberFactory(
        program=program, name="John Smith", title="Head Coach", role="head", email="jsmith@example.edu"
    )
