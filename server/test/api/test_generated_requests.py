"""Sends valid and invalid requests that are generated from openapi.yaml to the application, in this process."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.sessions import create_session
from test.accounts.factories import UserFactory
from test.directory.factories import EventFactory, ProgramFactory, StaffMemberFactory
from test.recruiting.payloads import PROGRAM_ID

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = WSGIHandler()


@pytest.fixture
def program(transactional_db):
    program = ProgramFactory(id=PROGRAM_ID)
    StaffMemberFactory(program=program)
    EventFactory(program=program)
    return program


def send_and_validate(case):
    # A new account each time, because a generated request may end the session or delete the account.
    token = create_session(user=UserFactory()).token
    case.call_and_validate(
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )


@schema.parametrize()
@hypothesis.settings(max_examples=25, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_response(case, program, apple_server):
    send_and_validate(case)


@schema.include(path_regex=r"^/programs/\{id\}").parametrize()
@hypothesis.settings(max_examples=25, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_for_an_existing_program_gets_a_documented_response(case, program):
    case.path_parameters["id"] = program.id

    send_and_validate(case)
