from django.db import connection


def acquire_transaction_lock(key: str) -> None:
    """Block until this transaction holds the advisory lock for `key`. For work that has no row to lock yet."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def try_acquire_transaction_lock(key: str) -> bool:
    """Take the advisory lock for `key` unless another transaction holds it, and return whether it was taken."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(hashtextextended(%s, 0))", [key])
        return bool(cursor.fetchone()[0])
