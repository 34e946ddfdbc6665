"""Input limits. The OpenAPI file carries them to the app."""

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 2000
MAX_CODE_LENGTH = 32
MAX_SHORT_CODE_LENGTH = 8
MAX_SET_NAME_LENGTH = 200
MAX_ANALYSIS_COUNT = 30
MAX_EVENT_LOCATION_COUNT = 1000
MAX_HOLD_TIME_HOURS = 100_000
MAX_TURNAROUND_DAYS = 365
MAX_PUSH_ITEM_COUNT = 100
# jsonb returns floats from 1e16 as integers, which RFC 8785 refuses.
MAX_MAGNITUDE = 1e9
MAX_JSON_BODY_BYTES = 2 * 2**20
# A photo or a location file.
MAX_FILE_BODY_BYTES = 10 * 2**20
MAX_JSON_DEPTH = 16
MAX_PHOTO_SIDE_PX = 2048
# Near year 1 or 9999, converting to a project's zone or adding a hold time overflows.
MIN_YEAR = 1900
MAX_YEAR = 2999

# No JSON Schema keyword expresses these, so the OpenAPI file lists them under `info.x-limits`.
PUBLISHED_LIMITS = {
    "maxJsonBodyBytes": MAX_JSON_BODY_BYTES,
    "maxFileBodyBytes": MAX_FILE_BODY_BYTES,
    "maxJsonDepth": MAX_JSON_DEPTH,
    "maxPhotoSidePx": MAX_PHOTO_SIDE_PX,
    "minYear": MIN_YEAR,
    "maxYear": MAX_YEAR,
}
