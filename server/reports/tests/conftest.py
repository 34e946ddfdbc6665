import csv
import datetime
import io

import pytest
from openpyxl import load_workbook

from fieldwork.models import Reading
from fieldwork.tests.factories import SampleSetFactory


@pytest.fixture
def get_export(pm_phone, project):
    return lambda kind, **query: pm_phone.client.get(
        f"/projects/{project.id}/export", {"kind": kind, **query}
    )


@pytest.fixture
def read_csv(get_export):
    return lambda kind: list(
        csv.DictReader(io.StringIO(get_export(kind).content.decode("utf-8-sig")))
    )


@pytest.fixture
def read_sheet(get_export):
    """A formula has no computed value, so it cannot pass for its text."""

    def read_rows(name, **query):
        content = get_export("workbook", **query).content
        headers, *rows = load_workbook(io.BytesIO(content), data_only=True)[name].values
        return [dict(zip(headers, row, strict=True)) for row in rows]

    return read_rows


@pytest.fixture
def sample_set(event, location):
    return SampleSetFactory(event=event, location=location)


@pytest.fixture
def create_reading(event, location, tech_phone):
    defaults = {
        "org": event.org,
        "project": event.project,
        "event": event,
        "location": location,
        "source": "manual",
        "taken_by": tech_phone.user,
        "taken_at": datetime.datetime(2027, 1, 9, 2, 30, tzinfo=datetime.UTC),
    }
    return lambda parameter, value, unit, **values: Reading.objects.create(
        parameter=parameter, value=value, unit=unit, **defaults | values
    )
