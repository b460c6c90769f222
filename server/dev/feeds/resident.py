"""Address points and parcels along the sample district's blocks."""

from collections.abc import Iterator
from dataclasses import dataclass

from dev.feeds.adapter import FeedSource, Responder
from dev.feeds.arcgis import GeoJsonFeature, build_feature, build_layer_responder
from dev.sample.street_grid import CROSS_STREETS, Block, list_blocks
from evenside.geometry import Position
from evenside.ingest.resident.address_points import get_address_layer
from evenside.ingest.resident.parcels import get_parcel_layer

SETBACK_METERS = 18
SCHEDULE_URL = "https://www.cityofmadison.com/streets/documents/{}.pdf"
# Each schedule covers the blocks up to a cross street. The business district has no collection.
SCHEDULE_NAMES = {
    "BROOM": "ThuC",
    "HENRY": "friA",
    "BUTLER": None,
    "BLAIR": "tueA",
    "PATERSON": "wedB",
    "INGERSOLL": "monA",
}


@dataclass(frozen=True)
class Lot:
    block: Block
    house_number: int
    position: Position

    @property
    def parcel_id(self) -> str:
        return f"{self.block.id}-{self.house_number}"


def build_responders(source: FeedSource) -> dict[str, Responder]:
    # Neither layer has a recorded copy, so a run on recorded files leaves both unloaded.
    if source.snapshot_directory is not None:
        return {}
    return {
        get_address_layer(source.city).url: build_layer_responder(
            lambda: [build_address_feature(lot) for lot in list_lots()]
        ),
        get_parcel_layer(source.city).url: build_layer_responder(
            lambda: [build_parcel_feature(lot) for lot in list_lots()]
        ),
    }


def list_lots() -> Iterator[Lot]:
    for block in list_blocks():
        sides = ((block.left_range, SETBACK_METERS), (block.right_range, -SETBACK_METERS))
        for (first, last), offset_meters in sides:
            house_numbers = range(first, last + 1, 2)
            for index, house_number in enumerate(house_numbers):
                fraction = 0.1 + 0.8 * (index + 0.5) / len(house_numbers)
                yield Lot(block, house_number, block.locate(fraction, offset_meters))


def build_address_feature(lot: Lot) -> GeoJsonFeature:
    *name_words, street_type = lot.block.street_name.title().split()
    direction = name_words.pop(0) if len(name_words[0]) == 1 else ""
    return build_feature(
        "Point",
        lot.position,
        HouseNbr=lot.house_number,
        StreetDir=direction,
        StreetName=" ".join(name_words),
        StreetType=street_type,
        Parcel=lot.parcel_id,
    )


def build_parcel_feature(lot: Lot) -> GeoJsonFeature:
    northeast = (lot.block.start[0] + lot.block.end[0]) / 2
    schedule_name = next(
        name for street, name in SCHEDULE_NAMES.items() if northeast <= CROSS_STREETS[street]
    )
    return build_feature(
        "Point",
        lot.position,
        Parcel=lot.parcel_id,
        Address=f"{lot.house_number} {lot.block.street_name.title()}",
        RefuseURL=SCHEDULE_URL.format(schedule_name) if schedule_name else None,
    )
