"""Spellings of the words in US addresses, mapped to one form (USPS Publication 28)."""

DIRECTIONS = {
    **{letters: letters for letters in ("N", "S", "E", "W", "NE", "NW", "SE", "SW")},
    "NORTH": "N",
    "SOUTH": "S",
    "EAST": "E",
    "WEST": "W",
    "NORTHEAST": "NE",
    "NORTHWEST": "NW",
    "SOUTHEAST": "SE",
    "SOUTHWEST": "SW",
}

SUFFIX_SPELLINGS = {
    "ALY": ("ALLEY",),
    "AVE": ("AVENUE", "AV"),
    "BLVD": ("BOULEVARD",),
    "BND": ("BEND",),
    "CIR": ("CIRCLE",),
    "CRES": ("CRESCENT",),
    "CT": ("COURT",),
    "DR": ("DRIVE",),
    "GLN": ("GLEN",),
    "GRN": ("GREEN",),
    "HTS": ("HEIGHTS",),
    "HWY": ("HIGHWAY",),
    "LN": ("LANE",),
    "LOOP": (),
    "MALL": (),
    "PASS": (),
    "PKWY": ("PARKWAY", "PKY"),
    "PL": ("PLACE",),
    "PLZ": ("PLAZA",),
    "PT": ("POINT",),
    "RD": ("ROAD",),
    "RDG": ("RIDGE",),
    "ROW": (),
    "RUN": (),
    "SQ": ("SQUARE",),
    "ST": ("STREET", "STR"),
    "TER": ("TERRACE", "TERR"),
    "TRCE": ("TRACE",),
    "TRL": ("TRAIL", "TR"),
    "VW": ("VIEW",),
    "WALK": (),
    "WAY": ("WY",),
    "XING": ("CROSSING",),
}
SUFFIXES = {
    spelling: suffix
    for suffix, spellings in SUFFIX_SPELLINGS.items()
    for spelling in (suffix, *spellings)
}

NAME_WORDS = {
    "SAINT": "ST",
    "MOUNT": "MT",
    "JUNIOR": "JR",
    "MLK": "MARTIN LUTHER KING",
    "1ST": "FIRST",
    "2ND": "SECOND",
    "3RD": "THIRD",
    "4TH": "FOURTH",
    "5TH": "FIFTH",
    "6TH": "SIXTH",
    "7TH": "SEVENTH",
    "8TH": "EIGHTH",
    "9TH": "NINTH",
    "10TH": "TENTH",
}

UNIT_WORDS = ("APT", "APARTMENT", "UNIT", "SUITE", "STE", "RM", "ROOM", "FLOOR", "BLDG")
