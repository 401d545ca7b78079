from typing import Literal

from num2words import num2words


def spell_integer(
    digits: str, language: str, form: Literal["cardinal", "ordinal"] = "cardinal"
) -> str:
    return str(num2words(int(digits), lang=language, to=form))  # type: ignore[no-untyped-call]
