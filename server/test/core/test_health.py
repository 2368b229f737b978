from unittest.mock import patch

from django.db import OperationalError, connection


def test_health_is_public(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_health_answers_the_head_request_of_a_reachability_probe(api_client):
    assert api_client.head("/health").status_code == 200


def test_health_fails_without_the_database(api_client):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
