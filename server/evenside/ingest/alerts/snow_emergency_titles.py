"""Recognizes the title of a news post that declares or extends a snow emergency."""

import re

DECLARATION = re.compile(
    r"\b(declares?|declared|declaring|issues|issued|extends|extended)\s+(\w+\s+){0,3}"
    r"snow emergency\b(?!\s+(zone|rules?|polic))"
    r"|\bsnow emergency\s+((is|has been|now)\s+)*(declared|issued|extended|in effect|begins)\b",
    re.IGNORECASE,
)
# A negation, an ending or a hypothetical in the same clause.
QUALIFIER = re.compile(
    r"\b(no|not|\w+n['’]t|cancel\w*|lift(s|ed)|ended|expired|rescind\w*|is over"
    r"|if|when|whether|how|what|why|might|could|would|possibl[ey]|likely|consider\w*)\b"
    r"|\bmay\b(?!\s+\d)|\bends\s+(\w+\s+){0,2}snow emergency|\bsnow emergency\s+ends\b"
    r"|\bdeclared snow emergency|\?",
    re.IGNORECASE,
)
# A clause without a subject of its own, which therefore refers to the emergency.
RETRACTION = re.compile(r"\W*(now\s+)?(cancell?ed|lifted|ended|rescinded)\W*", re.IGNORECASE)
CLAUSE_SEPARATOR = re.compile(r"[;:|–—]|\s-\s|,\s+(?=no\b)", re.IGNORECASE)


def is_snow_emergency_declaration(title: str) -> bool:
    """Judge each clause alone: "Snow Emergency Declared; No Parking on…" is a declaration."""
    clauses = CLAUSE_SEPARATOR.split(title)
    if any(RETRACTION.fullmatch(clause) for clause in clauses):
        return False
    return any(DECLARATION.search(clause) and not QUALIFIER.search(clause) for clause in clauses)
