import time
from datetime import date, datetime, timedelta, timezone

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS
INDIA_TIMEZONE = timezone(timedelta(hours=5, minutes=30))


def get_time_ms() -> int:
    """Return Unix time in milliseconds, the format of every instant in the API and database."""
    return time.time_ns() // 1_000_000


def get_business_date() -> date:
    return datetime.fromtimestamp(get_time_ms() / SECOND_MS, INDIA_TIMEZONE).date()
