"""Records as the app sends them, and helpers that call PUT /sync."""

import uuid
from typing import Any

from rest_framework.test import APIClient

JsonObject = dict[str, Any]

PROGRAM_ID = "angelo-state-university-tx"
REFERENCE_ID = "0b6f1d0c-8a43-4f0e-9d57-3f6f4c1f2a10"

FIELDS_BY_TYPE: dict[str, JsonObject] = {
    "profiles": {
        "mode": "highSchool",
        "firstName": "José",
        "lastName": "O'Neil",
        "gradYear": 2028,
        "highSchool": "Lake High",
        "city": "Austin",
        "state": "TX",
        "phone": "(512) 555-0100",
        "contactEmail": "jose@example.com",
        "positions": ["SS", "RHP"],
        "bats": "S",
        "throws": None,
        "heightIn": 73,
        "weightLb": 180,
        "sixtyYard": 6.85,
        "exitVelo": 92,
        "fastballMph": 88,
        "popTime": None,
        "gpa": 3.875,
        "satScore": 1250,
        "actScore": None,
        "intendedMajor": "",
        "videoUrl": "https://example.com/v?id=1&t=5",
        "socialUrls": ["https://example.com/jose"],
        "hsCoachName": "Pat Alder",
        "hsCoachEmail": "",
        "hsCoachPhone": "",
        "travelTeam": "",
        "travelCoachName": "",
        "travelCoachEmail": "",
        "travelCoachPhone": "",
        "portalEntryDate": "2027-06-01",
        "portalWindowClose": None,
        "commitmentDeadline": None,
        "currentCollege": "",
        "eligibilityYears": 0,
    },
    "pipelineEntries": {
        "programId": PROGRAM_ID,
        "stage": "researching",
        "priority": -1_024,
        "notes": "",
        "followUpDate": None,
        "createdAt": 1_800_000_000_000,
    },
    "contactLogs": {
        "programId": PROGRAM_ID,
        "staffId": REFERENCE_ID,
        "customStaffId": None,
        "coachName": "Sam Birch",
        "type": "phone",
        "direction": "outbound",
        "date": "2027-06-15",
        "notes": "Asked for my summer schedule.",
        "draftId": None,
        "createdAt": 1_800_000_000_000,
    },
    "offers": {
        "programId": PROGRAM_ID,
        "scholarshipType": "athletic",
        "amountPerYearUsd": 11_500.55,
        "costOfAttendanceUsd": 40_000,
        "nil": False,
        "nilNotes": "",
        "rosterGuarantee": True,
        "deadline": "2027-06-15",
        "status": "open",
        "notes": "",
        "isWritten": False,
        "guaranteedYears": None,
        "createdAt": 1_800_000_000_000,
    },
    "templates": {"name": "Intro", "channel": "email", "subject": "{gradYear} SS", "body": "GPA [[{gpa}]]"},
    "drafts": {
        "programId": None,
        "staffId": None,
        "customStaffId": REFERENCE_ID,
        "coachName": "",
        "recipient": "",
        "templateId": "follow-up",
        "channel": "dm",
        "subject": "",
        "body": "Coach,\n\n" + "I would like to learn more about your program. " * 15,
        "aiGenerated": False,
        "status": "draft",
        "sentAt": None,
    },
    "customStaffMembers": {
        "programId": PROGRAM_ID,
        "name": "Lee Cedar",
        "title": "Pitching Coach",
        "email": "cedar@example.edu",
        "phone": "",
        "social": "@cedar",
    },
    "alertReads": {"alertId": REFERENCE_ID, "readAt": 1_800_000_000_000},
}

RECORD_TYPES = list(FIELDS_BY_TYPE)
NO_CHANGES = {record_type: [] for record_type in RECORD_TYPES}


def build_record(record_type: str, **overrides: object) -> JsonObject:
    return {"id": str(uuid.uuid4()), "updatedAt": 1_000, **FIELDS_BY_TYPE[record_type], **overrides}


def build_records(record_type: str, count: int) -> list[JsonObject]:
    return [build_record(record_type) for _ in range(count)]


def build_records_of_every_type(count_per_type=1):
    return {record_type: build_records(record_type, count_per_type) for record_type in RECORD_TYPES}


def build_deletion(record_type, record, updated_at):
    return {"type": record_type, "id": record["id"], "updatedAt": updated_at}


def put_sync(client, *, cursor=0, epoch=None, deletions=(), **changes):
    return client.put("/sync", {"cursor": cursor, "epoch": epoch, "changes": changes, "deletions": deletions})


def sync_records(client: APIClient, **request: object) -> JsonObject:
    response = put_sync(client, **request)
    assert response.status_code == 200, response.content
    return response.json()


def push_and_pull(client, **request):
    """Return a complete pull that follows the request, which shows what the database holds."""
    sync_records(client, **request)
    return sync_records(client)
