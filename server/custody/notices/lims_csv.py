from common.csv_files import build_csv
from custody.models import Seal
from custody.notices.content import Bottle, NoticeContent

COOLER_COLUMNS = ("project", "client", "po_number", "seal_code", "time_zone", "depth_unit")
BOTTLE_COLUMNS = (
    "bottle_code",
    "status",
    "sample_id",
    "location",
    "matrix",
    "qc_type",
    "grab_or_composite",
    "depth_top",
    "depth_bottom",
    "collected_date",
    "collected_time",
    "sampler",
    "container",
    "preservative",
    "analysis",
    "hold_time_ends",
)


def build_bottle_row(bottle: Bottle, analysis: str) -> tuple[object, ...]:
    return (
        bottle.code,
        "voided" if bottle.is_voided else "sealed",
        bottle.sample_name,
        bottle.location_name,
        bottle.matrix,
        bottle.qc_type,
        "composite" if bottle.is_composite else "grab",
        bottle.depth_top,
        bottle.depth_bottom,
        bottle.collected_date,
        bottle.collected_time,
        bottle.sampler_name,
        bottle.bottle_type,
        bottle.preservative,
        analysis,
        bottle.deadline and f"{bottle.deadline:%Y-%m-%d %H:%M}",
    )


def build_lims_csv(seal: Seal, content: NoticeContent) -> bytes:
    """Returns one row for each bottle and analysis, which is how a LIMS logs tests in."""
    project = seal.project
    cooler_cells = (
        project.name,
        project.client,
        project.po_number,
        seal.code,
        project.time_zone,
        project.length_unit,
    )
    rows = [
        build_bottle_row(bottle, analysis)
        for bottle in content.bottles
        for analysis in bottle.analyses or ("",)
    ]
    empty_cells = [None] * (len(BOTTLE_COLUMNS) - 2)
    rows += [(code, "details_pending", *empty_cells) for code in content.unsynced_codes]
    return build_csv([COOLER_COLUMNS + BOTTLE_COLUMNS, *(cooler_cells + row for row in rows)])
