from django.db import models

from accounts.models import User
from common.limits import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from fieldwork.models.samples import Sample
from projects.models import ProjectRecord


class PrintMethod(models.TextChoices):
    PRINTER = "printer"
    SHEET = "sheet"
    HANDWRITTEN = "handwritten"


class LabelPrint(ProjectRecord):
    """One print of a bottle's label (`sample`) or of a cooler's seal (`cooler_id`)."""

    sample = models.ForeignKey(Sample, models.PROTECT, null=True, related_name="label_prints")
    cooler_id = models.UUIDField(null=True, db_index=True)
    # The sample code or the seal code.
    code = models.CharField(max_length=MAX_CODE_LENGTH)
    method = models.CharField(max_length=16, choices=PrintMethod)
    printer_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    printed_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    printed_at = models.DateTimeField()
