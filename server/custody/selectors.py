from typing import Any

from django.db.models import CharField, Func, QuerySet

from custody.models import Seal


def select_sealed_codes(seals: QuerySet[Seal]) -> QuerySet[Seal, Any]:
    return seals.values_list(Func("bottle_codes", function="unnest", output_field=CharField()))
