from collections import Counter
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from accounts.models import Organization
from custody.models import CustodyEvent, VerificationResult
from sync.custody_audit import audit_organization


class Command(BaseCommand):
    help = "Verifies every custody chain. Exits with status 1 when one is invalid."

    def handle(self, *args: Any, **options: Any) -> None:
        counts = Counter[VerificationResult]()
        for org_id in Organization.objects.values_list("id", flat=True):
            for subject, finding in audit_organization(org_id):
                counts[finding.result] += 1
                event = f", event {finding.event_id}" if finding.event_id else ""
                self.stdout.write(f"{finding.result}: {subject}{event}: {finding.message}")
        summary = (
            f"Checked {CustodyEvent.objects.count()} events: "
            f"{counts[VerificationResult.INVALID]} invalid, "
            f"{counts[VerificationResult.INCOMPLETE]} incomplete."
        )
        if counts[VerificationResult.INVALID]:
            raise CommandError(summary)
        self.stdout.write(summary)
