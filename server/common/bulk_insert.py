from collections.abc import Iterable

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import Model


def copy_records(model: type[Model], records: Iterable[Model]) -> None:
    """Inserts `records` with COPY, which quotes no values. It reads back no generated key."""
    connection = connections[DEFAULT_DB_ALIAS]
    fields = [field for field in model._meta.concrete_fields if field is not model._meta.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(f"COPY {model._meta.db_table} ({columns}) FROM STDIN") as copy,
    ):
        for record in records:
            values = ((field, field.pre_save(record, add=True)) for field in fields)
            copy.write_row([field.get_db_prep_save(value, connection) for field, value in values])
