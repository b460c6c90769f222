"""Which signs and meters stand on each side of the sample district's blocks."""

import math
import zlib
from dataclasses import dataclass

from dev.sample.street_grid import CROSS_STREETS, Block

METERED_RADIUS_METERS = 470
PREMIUM_RATE_RADIUS_METERS = 215
STANDARD_RATE_RADIUS_METERS = 350
SWEEPING_HOURS = (("8AM", "12PM"), ("10:30AM", "2PM"), ("8AM", "11:30AM"))


@dataclass(frozen=True)
class SampleSign:
    code: str
    # Fractions of the block's length.
    start: float = 0.02
    end: float = 0.98
    permit_area: int | None = None


@dataclass(frozen=True)
class SampleMeter:
    rate_per_hour: float
    time_limit_min: int


@dataclass(frozen=True)
class Curb:
    block: Block
    is_left: bool

    @property
    def is_even(self) -> bool:
        return self.is_left == self.block.is_left_even

    @property
    def key(self) -> tuple[str, int, str]:
        return self.block.street_name, self.block.hundred, "even" if self.is_even else "odd"

    @property
    def capitol_distance(self) -> float:
        return (math.hypot(*self.block.start) + math.hypot(*self.block.end)) / 2

    def get_percentile(self, salt: str) -> int:
        """Return a number from 0 to 99 that is arbitrary but the same in every run."""
        return zlib.crc32(f"{salt}{self.key}".encode()) % 100


# Curbs whose signs are fixed, so that each kind of sign has a known example.
FIXED_SIGNS = {
    ("W MIFFLIN ST", 300, "odd"): [],
    ("W MIFFLIN ST", 300, "even"): [SampleSign("NSSPTZ 4P-6P EXSSuCH")],
    ("W MIFFLIN ST", 400, "odd"): [SampleSign("RP3 2HR 8A-6P EXSuCH", permit_area=3)],
    ("W MIFFLIN ST", 500, "even"): [SampleSign("RPO 8A-6P EXSuCH", permit_area=3)],
    ("W DAYTON ST", 500, "odd"): [SampleSign("2HR 8A-4P EXFBSSuCH; NPFBS 8A-6P")],
    ("W DOTY ST", 200, "even"): [SampleSign("MVPO")],
    ("W DOTY ST", 300, "odd"): [SampleSign("Courthouse jury parking, see attendant")],
    ("N HENRY ST", 100, "even"): [SampleSign("NSSPTZ")],
    ("E MIFFLIN ST", 600, "odd"): [],
    ("E MIFFLIN ST", 600, "even"): [],
    ("E DAYTON ST", 1000, "even"): [SampleSign("NP 7:30A-4:30P OSD")],
    ("S LIVINGSTON ST", 100, "odd"): [SampleSign("30MIN 8A-6P EXSSuCH")],
}
FIXED_METERS = {
    ("W MIFFLIN ST", 300, "odd"): SampleMeter(2.0, 120),
    ("W MIFFLIN ST", 300, "even"): SampleMeter(2.0, 120),
}
PEAK_HOUR_SIGNS = {
    "GORHAM": "NSSPTZ 7A-8:30A EXSSuCH",
    "JOHNSON": "NSSPTZ 4P-6P EXSSuCH",
    "WASHINGTON": "NSSPTZ 7A-9A, 4P-6P EXSSuCH",
}


def is_closed(curb: Curb) -> bool:
    """Some narrow cross streets have parking on one side only."""
    is_cross_street = curb.block.base_name in CROSS_STREETS
    return is_cross_street and curb.is_left and curb.get_percentile("closed") < 22


def get_meter(curb: Curb) -> SampleMeter | None:
    if curb.key in FIXED_SIGNS or is_closed(curb):
        return FIXED_METERS.get(curb.key)
    if curb.capitol_distance < PREMIUM_RATE_RADIUS_METERS:
        return SampleMeter(3.0, 60 if curb.get_percentile("limit") < 35 else 120)
    if curb.capitol_distance < STANDARD_RATE_RADIUS_METERS:
        return SampleMeter(2.0, 25 if curb.get_percentile("limit") < 8 else 120)
    if curb.capitol_distance < METERED_RADIUS_METERS and curb.get_percentile("meter") < 70:
        return SampleMeter(1.3, 180)
    if curb.block.base_name in ("MAIN", "WILSON") and curb.block.hundred in (500, 600, 700):
        return SampleMeter(1.0, 600)
    return None


def list_signs(curb: Curb) -> list[SampleSign]:
    if curb.key in FIXED_SIGNS:
        return FIXED_SIGNS[curb.key]
    if is_closed(curb):
        return [SampleSign("NPTS")]
    signs = [] if get_meter(curb) else list_time_limit_signs(curb)
    if curb.block.base_name in PEAK_HOUR_SIGNS:
        if curb.is_even:
            signs.append(SampleSign(PEAK_HOUR_SIGNS[curb.block.base_name]))
        if curb.get_percentile("bus") < 40:
            signs.append(SampleSign("BS", 0.75, 0.92))
    elif curb.get_percentile("stretch") < 15:
        signs.append(SampleSign("LZ" if get_meter(curb) else "NPHTC", 0.08, 0.2))
    return signs


def list_time_limit_signs(curb: Curb) -> list[SampleSign]:
    percentile = curb.get_percentile("limit")
    northeast, southeast = curb.block.end
    permit_area = (5 if southeast < 0 else 7) if northeast > 0 else (3 if southeast < 0 else 1)
    if percentile >= (45 if curb.block.is_east_of_blair else 85):
        return []
    if percentile < 5:
        return [SampleSign("1HR 8A-6P EXSuCH")]
    if percentile < 15:
        return [SampleSign("2HR 8A-6P ExSuCH", end=0.55 if percentile < 8 else 0.98)]
    return [SampleSign("RP3 2HR 8A-6P EXSSuCH", permit_area=permit_area)]


def get_sweeping_hours(curb: Curb) -> tuple[str, str, str] | None:
    """Return the day, start and end. The two sides of a block are swept on different days."""
    if get_meter(curb) or is_closed(curb):
        return None
    northeast, southeast = curb.block.end
    days = ("Thursdays", "Fridays") if northeast > 0 else ("Tuesdays", "Mondays")
    start, end = SWEEPING_HOURS[0 if -300 < southeast < 0 else 1 if southeast < 0 else 2]
    return days[curb.is_even], start, end
