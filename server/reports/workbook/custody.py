from datetime import datetime
from functools import partial
from typing import Any

from django.db.models import OuterRef, Subquery

from custody.models import CustodyEvent, CustodyEventType
from fieldwork.models import Sample
from reports.scope import ExportScope
from reports.vocabulary import format_choice
from reports.workbook.sheets import Column, Sheet, build_position_columns, build_time_columns


def describe_details(scope: ExportScope, event_type: str, details: dict[str, Any]) -> str:
    match event_type:
        case CustodyEventType.SEALED:
            return f"For {details['labName']}; bottles: {len(details['samples'])}"
        case CustodyEventType.SHIPPED:
            return f"{details['carrier']} {details['trackingNumber']}".strip()
        case CustodyEventType.LAB_RECEIVED:
            seal = "seal intact" if details["isSealIntact"] else "seal not intact"
            ice = "ice present" if details["isIcePresent"] else "no ice"
            return f"{details['temperatureC']} °C; {seal}; {ice}"
        case CustodyEventType.CORRECTED:
            old_time, new_time = (
                f"{scope.localize_time(datetime.fromisoformat(details[key])):%Y-%m-%d %H:%M}"
                for key in ("oldValue", "newValue")
            )
            return f"Collection time changed from {old_time} to {new_time}"
    return ""


def build_custody_sheet(scope: ExportScope) -> Sheet:
    names = {cooler.id: cooler.name for cooler in scope.coolers}
    results = {cooler.id: format_choice(cooler.verification_result) for cooler in scope.coolers}
    events = CustodyEvent.objects.filter(project=scope.project).annotate(
        code=Subquery(Sample.objects.filter(id=OuterRef("subject_id")).values("code"))
    )
    if scope.event_id:
        sample_ids = scope.select_records(Sample).values_list("id", flat=True)
        events = events.filter(subject_id__in=[*sample_ids, *names])
    columns = [
        Column("Bottle or cooler", "code subject_id", 20, lambda code, key: code or names.get(key)),
        Column(
            "Step", "details__reason type", 14, lambda reason, kind: format_choice(reason or kind)
        ),
        *build_time_columns(scope, "Time", "device_time"),
        Column("From", "details", 18, lambda details: details["fromUserName"]),
        Column("To", "details", 18, lambda details: details["toUserName"]),
        Column("Seal", "details", 16, lambda details: details.get("sealCode")),
        Column("Details", "type details", 36, partial(describe_details, scope)),
        Column("Note", "note", 30),
        *build_position_columns("details__accuracyM", "details__isLowAccuracy"),
        Column("Cooler hash chain", "subject_id", 18, results.get),
        Column("Hash", "hash", 66),
        Column("Previous hash", "prev_hash", 66),
    ]
    return Sheet("Custody", events.order_by("device_time", "code", "synced_at"), columns)
