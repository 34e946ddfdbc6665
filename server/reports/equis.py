"""An EQuIS-style sample file, in the columns of NYSDEC's Sample_v3."""

from typing import IO, Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Exists, Min, OuterRef

from common.csv_files import write_csv
from fieldwork.models import Sample, SampleSet
from reports.scope import ExportScope, iterate_values

# fmt: off
HEADERS = (
    "#data_provider", "sys_sample_code", "sample_name", "sample_matrix_code", "sample_type_code",
    "sample_source", "parent_sample_code", "sample_delivery_group", "sample_date", "sys_loc_code",
    "start_depth", "end_depth", "depth_unit", "chain_of_custody", "sent_to_lab_date",
    "sample_receipt_date", "sampler", "sampling_company_code", "sampling_reason",
    "sampling_technique", "task_code", "collection_quarter", "composite_yn", "composite_desc",
    "sample_class", "custom_field_1", "custom_field_2", "custom_field_3", "comment",
)
LOOKUPS = (
    "id", "name", "matrix", "qc_type", "depth_top", "depth_bottom", "is_composite", "event__name",
    "location__name", "location__type", "parent_set__name", "has_valid_parent", "collected_at",
    "sample_ids", "sampler_names",
)
# fmt: on
BLANK_TYPE_CODES = {"trip_blank": "TB", "field_blank": "FB", "equipment_blank": "EB"}
SAMPLE_TYPE_CODES = {"none": "N", "field_duplicate": "FD", "ms_msd": "MS"} | BLANK_TYPE_CODES
# By matrix and location type. Other pairs do not determine a code, and stay empty.
MATRIX_CODES = {
    ("water", "well"): "WG",
    ("water", "soil_boring"): "WG",
    ("water", "surface_water"): "WS",
    ("water", "outfall"): "WW",
    ("soil", "surface_water"): "SE",
    ("air", "air"): "AA",
    ("air", "soil_boring"): "GS",
}


def get_matrix_code(row: Any) -> str:
    if row.matrix == "water" and row.qc_type in BLANK_TYPE_CODES:
        return "WQ"
    return MATRIX_CODES.get((row.matrix, row.location__type), "SO" if row.matrix == "soil" else "")


def build_row(scope: ExportScope, row: Any) -> dict[str, object]:
    coolers = set(filter(None, map(scope.cooler_by_sample_id.get, row.sample_ids)))
    received_at = min(filter(None, (cooler.received_at for cooler in coolers)), default=None)
    has_depth = row.depth_top is not None or row.depth_bottom is not None
    return {
        "#data_provider": scope.project.org.name,
        "sys_sample_code": row.name,
        "sample_name": row.name,
        "sample_matrix_code": get_matrix_code(row),
        "sample_type_code": SAMPLE_TYPE_CODES[row.qc_type],
        "sample_source": "Field",
        "parent_sample_code": row.parent_set__name if row.has_valid_parent else "",
        "sample_date": f"{scope.localize_time(row.collected_at):%m/%d/%Y %H:%M:%S}",
        "sys_loc_code": row.location__name,
        "start_depth": row.depth_top,
        "end_depth": row.depth_bottom,
        "depth_unit": scope.project.length_unit if has_depth else "",
        "chain_of_custody": " ".join(sorted(filter(None, (item.seal_code for item in coolers)))),
        "sample_receipt_date": received_at and f"{scope.localize_time(received_at):%m/%d/%Y}",
        "sampler": ", ".join(row.sampler_names),
        "sampling_company_code": scope.project.org.name,
        "task_code": row.event__name,
        "composite_yn": "y" if row.is_composite else "n",
        "comment": "Extra volume for MS/MSD" if row.qc_type == "ms_msd" else "",
    }


def write_equis_file(scope: ExportScope, output: IO[bytes]) -> None:
    """Writes one row for each sample set that has a bottle that is not voided."""
    valid_parent_samples = Sample.objects.filter(sample_set=OuterRef("parent_set"), void_reason="")
    sample_sets = (
        scope.select_records(SampleSet)
        .filter(samples__void_reason="")
        .annotate(
            collected_at=Min("samples__collected_at"),
            sample_ids=ArrayAgg("samples__id"),
            sampler_names=ArrayAgg("samples__collected_by__display_name", distinct=True),
            has_valid_parent=Exists(valid_parent_samples),
        )
        .order_by("collected_at", "name")
    )
    rows = (build_row(scope, row) for row in iterate_values(sample_sets, *LOOKUPS))
    write_csv(output, HEADERS, rows)
