"""Location short codes. src/domain/planning/shortCodes.ts passes the same fixture."""

import re
import unicodedata
from collections.abc import Set

from common.limits import MAX_SHORT_CODE_LENGTH

FALLBACK_CODE = "LOC"


def abbreviate_name(name: str) -> str:
    """Shortens the longest word until the code fits. Numbers stay whole."""
    text = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", name)).upper()
    tokens: list[str] = re.findall("[A-Z]+|[0-9]+", text)
    while len("".join(tokens)) > MAX_SHORT_CODE_LENGTH:
        word_lengths = [0 if token.isdigit() else len(token) for token in tokens]
        if max(word_lengths) <= 1:
            break
        index = word_lengths.index(max(word_lengths))
        tokens[index] = tokens[index][:-1]
    return "".join(tokens)[-MAX_SHORT_CODE_LENGTH:] or FALLBACK_CODE


def derive_short_code(name: str, taken_codes: Set[str]) -> str:
    """Returns a code for `name` that is not in `taken_codes`."""
    code = base_code = abbreviate_name(name)
    counter = 1
    while code in taken_codes:
        # The jump after 9 keeps thousands of equal base codes linear.
        counter = max(counter + 1, len(taken_codes) if counter >= 9 else 0)
        # A bare digit would turn MW1 into MW12, which reads as another well.
        suffix = f"X{counter}"
        code = base_code[: MAX_SHORT_CODE_LENGTH - len(suffix)] + suffix
    return code
