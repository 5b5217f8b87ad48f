import time

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS


def get_time_ms() -> int:
    """Return Unix time in milliseconds, the format of every instant in the API and database."""
    return time.time_ns() // 1_000_000
