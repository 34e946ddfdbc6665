import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class RevisionCounter(models.Model):
    """A writer locks this row until it commits, so revisions become visible in order."""

    org = models.OneToOneField("accounts.Organization", models.CASCADE, primary_key=True)
    revision = models.BigIntegerField(default=0)
    # Restoring a backup changes the epoch, which invalidates every cursor.
    epoch = models.UUIDField(default=uuid.uuid4)


class Change(models.Model):
    """The ids of one model's rows that one transaction wrote."""

    org_id = models.UUIDField()
    revision = models.BigIntegerField()
    model_label = models.CharField(max_length=64)
    record_ids = ArrayField(models.UUIDField())
    # Null when the server wrote the rows on its own.
    author_id = models.UUIDField(null=True)

    class Meta:
        indexes = (models.Index(fields=["org_id", "revision", "id"]),)


class Restore(models.Model):
    """One restore of a backup. The history between that backup and the restore was lost."""

    finished_at = models.DateTimeField(default=timezone.now)
