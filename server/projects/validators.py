from zoneinfo import available_timezones

from django.core.exceptions import ValidationError

# The tz database directory also holds these two files, whose names phones refuse.
TIME_ZONES = available_timezones() - {"Factory", "localtime"}


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONES:
        raise ValidationError("time_zone is not an IANA time zone name.", code="unknown_time_zone")
