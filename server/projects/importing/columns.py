"""Recognizes columns by their headers."""

import re

UNIT_BY_WORD = {
    word: unit
    for unit, words in {
        "ft": "ft feet foot ' ′ ’ ftbgs fbgs ftmsl",
        "m": "m meter meters metre metres mbgs mbgl masl maod",
        "in": 'in inch inches " ″ ”',
        "cm": "cm",
        "mm": "mm",
    }.items()
    for word in words.split()
}
ELEVATION_PATTERN = re.compile(r"elev(ation)?|(a|ft)?msl|m?asl|m?aod|ahd|navd|ngvd")
QUALIFIER_PATTERN = re.compile(
    r"dd|dms|deg|degrees|dec|decimal|wgs|nad|84|83|88|27|29|[nsew]|north|south|east|west"
    r"|bgs|bgl|btoc|a?msl|asl|navd|ngvd|measure|value"
)
# For each field, patterns of normalized headers in order of preference.
HEADER_PATTERNS = {
    "name": (
        "(well|station|location|loc|boring|borehole)(id|code|no|number)|sysloccode",
        "(well|station|(monitoring)?location|loc|point)?name",
        "well|station|location|boring|point(id|no|number)?|(monitoringlocation)?identifier",
        "site(id|no|name|code)?|label|title|id",
    ),
    "lat": ("(gps|location)?(lat|latitude)(va)?", "(point)?y(coord(inate)?)?", "(utm)?northing"),
    "lon": (
        "(gps|location)?(lon|long|lng|longitude)(va)?",
        "(point)?x(coord(inate)?)?",
        "(utm)?easting",
    ),
    "type": ("((monitoring)?location|loc|station|site)type(name)?", "type"),
    "notes": ("notes?|comments?|remarks?", "(monitoringlocation)?desc(ription)?(text)?"),
    "casing_elevation": (
        "(toc|topofcasing)(elev(ation)?)?|casingelev(ation)?",
        "(reference|ref|measuringpoint|mp)elev(ation)?",
    ),
    "casing_diameter": ("(casing|well|constrobj)?(diameter|diam|dia)",),
    "well_depth": ("(well|total|totalwell)depth|depthofwell", "td|depth"),
    "screen_top": ("((screen|sz)top|topofscreen)(depth|elev(ation)?)?",),
    "screen_bottom": ("((screen|sz)(bottom|bot|base)|bottomofscreen)(depth|elev(ation)?)?",),
    "ground_elevation": ("(ground|groundsurface|surface|surf|gs)elev(ation)?",),
}
FIELD_NAMES = tuple(HEADER_PATTERNS)


def split_words(header: str) -> list[str]:
    spaced_header = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header[:200])
    return re.findall(r"[^\W\d_]+|\d+", spaced_header.lower())


def normalize_header(header: str) -> str:
    words = split_words(re.split(r"[(\[]", header)[0])
    return "".join(
        word for word in words if word not in UNIT_BY_WORD and not QUALIFIER_PATTERN.fullmatch(word)
    )


def find_header_unit(header: str) -> str | None:
    """Takes the last unit word, because `Depth in feet` has two."""
    units = [UNIT_BY_WORD[word] for word in split_words(header) if word in UNIT_BY_WORD]
    return units[-1] if units else None


def is_elevation_header(header: str) -> bool:
    return any(ELEVATION_PATTERN.fullmatch(word) for word in split_words(header))


def guess_columns(headers: list[str]) -> dict[str, int]:
    """Maps each recognized field to its column index."""
    names = [normalize_header(header) for header in headers]
    columns: dict[str, int] = {}
    for field_name, patterns in HEADER_PATTERNS.items():
        for pattern in patterns:
            for index, name in enumerate(names):
                if re.fullmatch(pattern, name):
                    columns.setdefault(field_name, index)
    return columns
