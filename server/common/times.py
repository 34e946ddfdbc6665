from datetime import UTC, datetime


def format_utc_time(time: datetime) -> str:
    """Formats `time` as JavaScript's `toISOString` does. The custody hash depends on this form."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_utc_time_sql(column: str) -> str:
    """Returns the SQL equivalent of `format_utc_time`."""
    return f"""to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
