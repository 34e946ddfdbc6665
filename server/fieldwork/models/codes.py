from django.db import models

from accounts.models import Device
from projects.models import Project


class CodeCounter(models.Model):
    project = models.OneToOneField(Project, models.CASCADE, primary_key=True)
    next_sequence = models.PositiveIntegerField(default=1)


class CodeBlock(models.Model):
    """Sequence numbers that one phone database may use offline."""

    project = models.ForeignKey(Project, models.CASCADE)
    device = models.ForeignKey(Device, models.CASCADE)
    # Only the phone's database knows which numbers are used, so a new database gets new blocks.
    database_id = models.UUIDField()
    first_sequence = models.PositiveIntegerField()
    last_sequence = models.PositiveIntegerField()
    is_exhausted = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["project", "first_sequence"], name="unique_code_block"),
        )
