"""The production routes, read from the URL configuration so that a new route is covered without being listed."""

from drf_spectacular.generators import EndpointEnumerator

from test.recruiting.payloads import PROGRAM_ID

PUBLIC_ROUTES = [
    ("GET", "/health"),
    ("POST", "/analytics/events"),
    ("POST", "/auth/apple"),
    ("POST", "/auth/email"),
    ("POST", "/auth/email/verify"),
]
ALL_ROUTES = [
    (method, path.format(id=PROGRAM_ID))
    for path, _, method, _ in EndpointEnumerator(urlconf="config.urls").get_api_endpoints()
]
PRIVATE_ROUTES = [route for route in ALL_ROUTES if route not in PUBLIC_ROUTES]
ROUTES_WITH_BODY = [(method, path) for method, path in ALL_ROUTES if method in ("POST", "PUT")]
