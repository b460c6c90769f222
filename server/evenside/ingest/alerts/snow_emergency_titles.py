"""Recognizes the title of a news post that declares or extends a snow emergency."""

import re

DECLARATION = re.compile(
    r"\b(declares?|declared|declaring|issues|issued|extends|extended)\s+(\w+\s+){0,3}"
    r"snow emergency\b(?!\s+(zone|rules?|polic))"
    r"|\bsnow emergency\s+((is|has been|now|remains|still)\s+)*"
    r"(declared|issued|extended|in effect|begins|continues)\b",
    re.IGNORECASE,
)
# These qualify a declaration only before it: "…Declared, Cars May Be Towed" is a declaration.
NEGATION_OR_HYPOTHETICAL = re.compile(
    r"\b(no|not|\w+n['’]t|if|when|whether|how|what|why|might|could|would|possibl[ey]|likely"
    r"|consider\w*)\b|\bmay\b(?!\s+\d)|\bdeclared snow emergency",
    re.IGNORECASE,
)
ENDING_OR_QUESTION = re.compile(
    r"\b(cancel\w*|lift(s|ed)|ended|expired|rescind\w*|is over|no longer)\b"
    r"|\bends\s+(\w+\s+){0,2}snow emergency|\bsnow emergency\s+ends\b|\?",
    re.IGNORECASE,
)
# A clause without a subject of its own, which therefore refers to the emergency.
RETRACTION = re.compile(r"\W*(now\s+)?(cancell?ed|lifted|ended|rescinded)\W*", re.IGNORECASE)
# A period after a short word, as in "Jan.", ends an abbreviation.
CLAUSE_SEPARATOR = re.compile(r"[;:|–—]|\s-\s|(?<=\w{5})[.!]\s")


def is_snow_emergency_declaration(title: str) -> bool:
    """Judge each clause alone: "Snow Emergency Declared; No Parking on…" is a declaration."""
    clauses = CLAUSE_SEPARATOR.split(title)
    if any(RETRACTION.fullmatch(clause) for clause in clauses):
        return False
    return any(is_declaring_clause(clause) for clause in clauses)


def is_declaring_clause(clause: str) -> bool:
    match = DECLARATION.search(clause)
    return bool(
        match
        and not NEGATION_OR_HYPOTHETICAL.search(clause, endpos=match.end())
        and not ENDING_OR_QUESTION.search(clause)
    )
