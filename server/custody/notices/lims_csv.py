import io

from common.csv_files import write_csv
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


def build_bottle_row(bottle: Bottle, analysis: str) -> dict[str, object]:
    return {
        "bottle_code": bottle.code,
        "status": "voided" if bottle.is_voided else "sealed",
        "sample_id": bottle.sample_name,
        "location": bottle.location_name,
        "matrix": bottle.matrix,
        "qc_type": bottle.qc_type,
        "grab_or_composite": "composite" if bottle.is_composite else "grab",
        "depth_top": bottle.depth_top,
        "depth_bottom": bottle.depth_bottom,
        "collected_date": bottle.collected_date,
        "collected_time": bottle.collected_time,
        "sampler": bottle.sampler_name,
        "container": bottle.bottle_type,
        "preservative": bottle.preservative,
        "analysis": analysis,
        "hold_time_ends": bottle.deadline and f"{bottle.deadline:%Y-%m-%d %H:%M}",
    }


def build_lims_csv(seal: Seal, content: NoticeContent) -> bytes:
    """Returns one row for each bottle and analysis, which is how a LIMS logs tests in."""
    project = seal.project
    cooler_cells = {
        "project": project.name,
        "client": project.client,
        "po_number": project.po_number,
        "seal_code": seal.code,
        "time_zone": project.time_zone,
        "depth_unit": project.length_unit,
    }
    rows = [
        build_bottle_row(bottle, analysis)
        for bottle in content.bottles
        for analysis in bottle.analyses or ("",)
    ]
    rows += [{"bottle_code": code, "status": "details_pending"} for code in content.unsynced_codes]
    output = io.BytesIO()
    write_csv(output, COOLER_COLUMNS + BOTTLE_COLUMNS, ({**cooler_cells, **row} for row in rows))
    return output.getvalue()
