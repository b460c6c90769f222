"""The sample district as rows of the city's parking layers."""

from dev.feeds.arcgis import GeoJsonFeature, build_feature
from dev.sample.curb_rules import Curb, get_meter, get_sweeping_hours, list_signs
from dev.sample.street_grid import CROSS_STREETS, convert_grid_point, list_blocks
from evenside.geometry import Position

CURB_OFFSET_METERS = 5
METER_SPACING_METERS = 6.5
CORNER_CLEARANCE_METERS = 12


def list_curbs() -> list[Curb]:
    return [Curb(block, is_left) for block in list_blocks() for is_left in (True, False)]


def locate_on_curb(curb: Curb, fraction: float) -> Position:
    return curb.block.locate(fraction, CURB_OFFSET_METERS * (1 if curb.is_left else -1))


def list_centerlines() -> list[GeoJsonFeature]:
    return [
        build_feature(
            "LineString",
            [block.locate(0), block.locate(1)],
            Asset_ID=block.id,
            segment_name=block.street_name,
            from_segment=block.from_street,
            to_segment=block.to_street,
            funct_class="3" if block.base_name == "WASHINGTON" else "5",
            oneway=0,
            surface_width=60 if block.base_name == "WASHINGTON" else 36,
            Status="",
            l_lo_addr=block.left_range[0],
            l_hi_addr=block.left_range[1],
            r_lo_addr=block.right_range[0],
            r_hi_addr=block.right_range[1],
        )
        for block in list_blocks()
    ]


def list_restrictions() -> list[GeoJsonFeature]:
    return [
        build_feature(
            "LineString",
            [locate_on_curb(curb, sign.start), locate_on_curb(curb, sign.end)],
            Type=None,
            Restriction=sign.code,
            Restr_txt_full=None,
            RP3_Area=sign.permit_area,
        )
        for curb in list_curbs()
        for sign in list_signs(curb)
    ]


def list_sweeping_lines() -> list[GeoJsonFeature]:
    return [
        build_feature(
            "LineString",
            [locate_on_curb(curb, 0.02), locate_on_curb(curb, 0.98)],
            Restr_txt_full=f"No Parking {hours[1]}-{hours[2]} {hours[0]}",
            Day=hours[0],
            StartTime=hours[1],
            EndTime=hours[2],
            May1_Nov15="False",
            Mar16_Nov30="False",
            DateRemoved=None,
        )
        for curb in list_curbs()
        if (hours := get_sweeping_hours(curb))
    ]


def list_meters() -> list[GeoJsonFeature]:
    return [
        build_feature(
            "Point",
            locate_on_curb(curb, fraction),
            Time_Limit_Min=meter.time_limit_min,
            Rate_Per_Hour=meter.rate_per_hour,
            Hrs_Operation="8a-6p M-Sa",
            DateRemoved=None,
        )
        for curb in list_curbs()
        if (meter := get_meter(curb))
        for fraction in list_space_fractions(curb.block.length)
    ]


def list_space_fractions(length: float) -> list[float]:
    space_count = int((length - 2 * CORNER_CLEARANCE_METERS) / METER_SPACING_METERS) + 1
    return [
        (CORNER_CLEARANCE_METERS + index * METER_SPACING_METERS) / length
        for index in range(space_count)
    ]


def list_accessible_spaces() -> list[GeoJsonFeature]:
    return [
        build_feature("Point", locate_on_curb(curb, 0.8), DateRemoved=None)
        for curb in list_curbs()
        if get_meter(curb) and curb.get_percentile("accessible") < 15
    ]


def build_snow_emergency_zone_kml() -> str:
    """Return the area from the district's southwest end through Blair St."""
    west, east = CROSS_STREETS["BEDFORD"] - 100, CROSS_STREETS["BLAIR"] + 15
    corners = [(west, -800), (east, -800), (east, 500), (west, 500), (west, -800)]
    coordinates = " ".join("{},{},0".format(*convert_grid_point(*corner)) for corner in corners)
    return (
        '<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><Polygon><outerBoundaryIs>'
        f"<LinearRing><coordinates>{coordinates}</coordinates></LinearRing>"
        "</outerBoundaryIs></Polygon></Placemark></kml>"
    )
