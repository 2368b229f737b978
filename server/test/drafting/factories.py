from functools import partial

from test.accounts.factories import create_user_client
from test.concurrency import start_concurrently

VIDEO_URL = "https://example.com/v?id=94&t=5"

PROFILE = {
    "mode": "highSchool",
    "firstName": "Alex",
    "lastName": "Demo",
    "gradYear": 2028,
    "positions": ["RHP", "SS"],
    "bats": "R",
    "throws": "R",
    "heightIn": 73,
    "weightLb": 180,
    "fastballMph": 87,
    "exitVelo": 92,
    "sixtyYard": 6.8,
    "popTime": None,
    "highSchool": "Lakeview High School",
    "travelTeam": "Hill Country Hawks",
    "city": "Austin",
    "state": "TX",
    "gpa": 3.75,
    "satScore": 1210,
    "actScore": None,
    "intendedMajor": "Kinesiology",
    "videoUrl": VIDEO_URL,
    "currentCollege": "Example Junior College",
    "eligibilityYears": 2,
    "portalEntryDate": "2026-06-01",
}

BLANK_PROFILE_FIELDS = {
    **dict.fromkeys(["highSchool", "travelTeam", "city", "state", "intendedMajor", "videoUrl", "currentCollege"], ""),
    **dict.fromkeys(["bats", "throws", "heightIn", "weightLb", "fastballMph", "exitVelo", "sixtyYard", "gpa"]),
    **dict.fromkeys(["satScore", "eligibilityYears", "portalEntryDate"]),
    "positions": [],
}


def build_draft_request(*, profile=None, **overrides):
    return {
        "channel": "email",
        "tone": "professional",
        "programName": "St. Edward's University",
        "coachName": "Pat Example",
        "coachTitle": "Head Coach",
        "profile": {**PROFILE, **(profile or {})},
        **overrides,
    }


def post_draft(client, **overrides):
    return client.post("/ai/draft", build_draft_request(**overrides))


def start_draft_requests(user, *, request_count):
    return start_concurrently([partial(post_draft, create_user_client(user)) for _ in range(request_count)])
