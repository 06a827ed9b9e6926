import re

# JSON decoding joins valid surrogate pairs, so every surrogate left in a str is a lone one.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def sanitise_text(text: str) -> str:
    """Remove U+0000 and lone surrogates, which PostgreSQL cannot store."""
    return UNSTORABLE_CHARACTERS.sub("", text)


def is_blank(text: str | None) -> bool:
    return text is None or not text.strip()
