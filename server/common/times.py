from datetime import UTC, datetime


def format_utc_time(time: datetime) -> str:
    """Formats `time` as JavaScript's `toISOString` does. The custody hash depends on this form."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
