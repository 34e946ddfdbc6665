import codecs
from operator import itemgetter

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fieldwork.tests.factories import SampleFactory, SampleSetFactory
from projects.tests.factories import ProjectFactory, SamplingEventFactory


def test_equis_has_one_row_for_each_sample_set(read_csv, sample_set, event, location):
    duplicate = SampleSetFactory(
        event=event, location=location, name="DUP", qc_type="field_duplicate", parent_set=sample_set
    )
    blank = SampleSetFactory(event=event, location=None, qc_type="trip_blank")
    for record in (sample_set, sample_set, duplicate, blank):
        SampleFactory(sample_set=record)
    get_codes = itemgetter(
        "sample_type_code", "sample_matrix_code", "parent_sample_code", "sys_loc_code"
    )
    assert list(map(get_codes, read_csv("equis"))) == [
        ("FD", "WG", "MW-3-20270108", "MW-3"),
        ("N", "WG", "", "MW-3"),
        ("TB", "WQ", "", ""),
    ]


def test_equis_takes_the_local_time_of_the_first_valid_bottle(read_csv, sample_set):
    SampleFactory(sample_set=sample_set, collected_at="2027-01-08T10:00Z", void_reason="Broken")
    SampleFactory(sample_set=sample_set)
    assert read_csv("equis")[0]["sample_date"] == "01/08/2027 09:45:00"


def test_wqx_uses_the_templates_vocabulary(read_csv, create_reading):
    create_reading("conductance", 612, "µS/cm")
    [row] = read_csv("wqx")
    assert list(row.values())[4:9] == ["Field Msr/Obs", "Water", "01/08/2027", "21:30", "EST"]
    assert (row["Characteristic Name"], row["Result Unit"]) == ("Specific conductance", "uS/cm")


def test_case_29_a_csv_keeps_text_numbers_and_symbols(get_export, read_csv, create_reading):
    create_reading("=1+1", -120, "µg/L")
    get_result = itemgetter("Characteristic Name User Supplied", "Result Value", "Result Unit")
    assert get_result(read_csv("wqx")[0]) == ("'=1+1", "-120.0", "µg/L")
    assert get_export("wqx").content.startswith(codecs.BOM_UTF8)


def test_voided_records_are_left_out(read_csv, create_reading, sample_set):
    create_reading("ph", 70, "pH", void_reason="Typo")
    SampleFactory(sample_set=sample_set, void_reason="Broken")
    assert read_csv("equis") == read_csv("wqx") == []


@pytest.mark.parametrize("kind", ["workbook", "equis", "wqx"])
def test_the_query_count_does_not_depend_on_the_row_count(get_export, create_reading, event, kind):
    def count_queries(added_count):
        for _ in range(added_count):
            SampleFactory(sample_set__event=event)
            create_reading("depth_to_water", 12, "ft")
        with CaptureQueriesContext(connection) as queries:
            assert get_export(kind).status_code == 200
        return len(queries)

    assert count_queries(1) == count_queries(10)


def test_only_a_manager_may_export(tech_phone, lab_phone, project):
    for phone in (tech_phone, lab_phone):
        assert phone.client.get(f"/projects/{project.id}/export?kind=wqx").status_code == 403


def test_another_organizations_records_are_not_found(get_export, pm_phone):
    assert get_export("wqx", eventId=SamplingEventFactory().id).status_code == 404
    assert (
        pm_phone.client.get(f"/projects/{ProjectFactory().id}/export?kind=wqx").status_code == 404
    )
