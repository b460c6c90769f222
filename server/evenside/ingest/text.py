"""Normalization of the text that feeds publish."""


def collapse_whitespace(text: str) -> str:
    # PostgreSQL text columns cannot store U+0000.
    return " ".join(text.replace("\x00", "").split())
