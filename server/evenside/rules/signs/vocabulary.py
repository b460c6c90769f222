"""The abbreviations and phrases of Madison's signs, as patterns over upper-case text."""

from dataclasses import dataclass
from typing import Literal

Category = Literal[
    # No parking, for the whole stretch.
    "ban",
    # No parking, with a label that says where on the block.
    "located_ban",
    # Space reserved for a use. A time limit on such a sign applies to that use only.
    "reserved",
    "football_ban",
    "permit_limit",
    "permit_only",
    "tow_away",
    # Words that change nothing for a driver who wants to park.
    "ignored",
]


@dataclass(frozen=True)
class Keyword:
    pattern: str
    category: Category
    label: str = ""


NO_STOPPING = "NO STOPPING,? STANDING,? OR PARKING"

# The first match wins, so a phrase precedes any shorter phrase that it starts with.
KEYWORDS = (
    Keyword(
        "(?:NPFBS|NO PARKING FOOTBALL SAT)(?: PG| POSTGAME)?",
        "football_ban",
        "No parking on football Saturdays",
    ),
    Keyword(
        "RPO|RESIDENTIAL PERMIT PARKING ONLY|NO PARKING EXCEPT BY RESIDENTIAL PARKING PERMIT",
        "permit_only",
        "Residential permit only",
    ),
    Keyword("RP3|RESIDENTIAL PERMIT PARKING", "permit_limit"),
    Keyword("TZ|TOW[ -]AWAY ZONE", "tow_away"),
    Keyword("NPTS|THIS SIDE|NPA|ANYTIME|NP|NO PARKING", "ban", "No parking"),
    Keyword(f"NSSP|{NO_STOPPING}|CURB LANE OPEN TO TRAFFIC", "ban", "No stopping"),
    Keyword("NPITCT?|IN THIS (?:CIRCLE|COURT)", "located_ban", "No parking in the turnaround"),
    Keyword("NPITA|IN THIS ALLEY", "located_ban", "No parking in the alley"),
    Keyword("NPHTC|HERE TO CORNER", "located_ban", "No parking near the corner"),
    Keyword("NPHTD|NPCTD|(?:HERE|CORNER) TO DRIVEWAY", "located_ban", "No parking near a driveway"),
    Keyword("NPHTM|HERE TO MAILBOX", "located_ban", "No parking near the mailbox"),
    Keyword("NPHTT|NPR|HERE TO TRACKS|RAILROAD", "located_ban", "No parking near the tracks"),
    Keyword("NPBD|BETWEEN DRIVEWAYS", "located_ban", "No parking between driveways"),
    Keyword("NPBS|BETWEEN SIGNS", "located_ban", "No parking between signs"),
    Keyword("NPWI|WITHIN INTERSECTION", "located_ban", "No parking in the intersection"),
    Keyword("NPOP|ON PAVEMENT", "ban", "No parking on the pavement"),
    Keyword("NPPR|PRIVATE ROAD", "reserved", "Private road"),
    Keyword("BS|NPB|NPSBS|(?:SCHOOL )?BUS STOP", "reserved", "Bus stop"),
    Keyword("BLO(?: FLIP SIGN)?|NPBO|BUS (?:LOADING )?ONLY", "reserved", "Bus loading zone"),
    Keyword("TAXI(?: STAND)?|NPTXS", "reserved", "Taxi stand"),
    Keyword("(?:NP)?PLZ|PASSENGER LOADING ZONE", "reserved", "Passenger loading zone"),
    Keyword("(?:NP)?FLZ|FREIGHT LOADING ZONE", "reserved", "Freight loading zone"),
    Keyword("TLO|TR?LZ|TRUCK LOADING (?:ZONE|ONLY)", "reserved", "Truck loading zone"),
    Keyword("CSPULZ|CURBSIDE PICKUP LOADING ZONE", "reserved", "Curbside pickup zone"),
    Keyword("NPDLO|DISABLED LOADING ONLY", "reserved", "Accessible loading zone"),
    Keyword("LZ|LOADING ZONE", "reserved", "Loading zone"),
    Keyword(
        "DOPUO|DROP OFF[ /]PICK UP ONLY(?: WHILE VEHICLE (?:IS )?ATTENDED)?",
        "reserved",
        "Drop-off and pickup only",
    ),
    Keyword("DDVP|DIS/VET|DISABLED/DISABLED VETERAN PARKING", "reserved", "Accessible parking"),
    Keyword("AMPO|AUTHORIZED MEDIA PARKING ONLY", "reserved", "Media parking"),
    Keyword("MVPO|MADISON POLICE VEHICLES ONLY", "reserved", "Police parking"),
    Keyword(
        "24 ?(?:HR|HOUR)(?= (?:T?LZ|LOADING|TRUCK))|ONLY|SE|SPECIAL EVENT"
        "|EXCAV|EXCEPT CITY AUTHORIZED VEHICLES|EB|EXCEPT BUSES",
        "ignored",
    ),
)

# Abbreviations that join two keywords or shorten an exclusion.
COMPOUND_ABBREVIATIONS = {
    "ESCH": "EXSCH",
    "ESSCH": "EXSSCH",
    "NSSPTZ": "NSSP TZ",
    "NSSPTAZ": "NSSP TZ",
    "NSSPITC": "NSSP NPITC",
    "NPFBSTZ": "NPFBS TZ",
}

# Monday first.
WEEKDAY_PATTERNS = (
    "MONDAYS?|MON|M",
    "TUESDAYS?|TUES?|TU",
    "WEDNESDAYS?|WEDS?|W",
    "THURSDAYS?|THURS?|THU?",
    "FRIDAYS?|FRI|F",
    "SATURDAYS?|SAT?|S",
    "SUNDAYS?|SUN?",
)
