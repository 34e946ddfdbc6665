"""Sends the ids of an `__in` lookup as one array, because a placeholder for each id is slow."""

from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db.models import ForeignKey, UUIDField
from django.db.models.fields.related_lookups import RelatedIn
from django.db.models.lookups import In


@UUIDField.register_lookup
class UuidIn(In):
    def as_postgresql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        if not self.rhs_is_direct_value() or self.lhs.output_field.db_type(connection) != "uuid":
            return self.as_sql(compiler, connection)
        elements = ",".join([value.hex for value in self.rhs if value is not None])
        if not elements:
            raise EmptyResultSet
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s::uuid[])", [*parameters, f"{{{elements}}}"]


@ForeignKey.register_lookup
class RelatedUuidIn(UuidIn, RelatedIn):
    pass
