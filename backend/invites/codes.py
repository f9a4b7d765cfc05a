import re

from django.utils.crypto import get_random_string

CODE_LENGTH = 8
# Without 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_PATTERN = f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$"
SEPARATORS = re.compile(r"[\s\u2010-\u2015-]")


def generate_invite_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def normalize_invite_code(text: str) -> str | None:
    """Return the code in `text`, ignoring case, spaces and hyphens, or None if it is malformed."""
    code = SEPARATORS.sub("", text).upper()
    return code if re.fullmatch(CODE_PATTERN, code) else None
