"""Removes a JPEG's metadata without decoding it. The markers are those of ITU-T T.81, annex B."""

import re
from typing import NamedTuple

START_OF_IMAGE = b"\xff\xd8"
START_OF_SCAN = b"\xff\xda"
END_OF_IMAGE = b"\xff\xd9"
# The baseline frame header, Huffman tables, quantization tables and restart interval.
IMAGE_MARKERS = {b"\xff\xc0", b"\xff\xc4", b"\xff\xdb", b"\xff\xdd"}
# APP0 to APP15, which hold EXIF, XMP, color profiles and previews, and the comment.
METADATA_MARKER_PATTERN = re.compile(rb"\xff[\xe0-\xef\xfe]")
# Within a scan, 0xFF precedes only a stuffed zero or a restart marker.
SCAN_END_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7]")
# Version 1.01, square pixels and no preview.
JFIF_SEGMENT = b"\xff\xe0\x00\x10JFIF\x00\x01\x01\x00\x00\x01\x00\x01\x00\x00"


class JpegParts(NamedTuple):
    """The two parts and END_OF_IMAGE form a file."""

    headers: bytes
    scan: bytes


def strip_metadata(jfif_file: bytes) -> JpegParts | None:
    """Copy only the image's own segments. Return None unless it is one complete baseline scan."""
    segments, offset, marker = [START_OF_IMAGE, JFIF_SEGMENT], len(START_OF_IMAGE), b""
    while marker != START_OF_SCAN:
        marker = jfif_file[offset : offset + 2]
        end_offset = offset + 2 + int.from_bytes(jfif_file[offset + 2 : offset + 4])
        if marker in IMAGE_MARKERS or marker == START_OF_SCAN:
            segments.append(jfif_file[offset:end_offset])
        elif not METADATA_MARKER_PATTERN.fullmatch(marker):
            return None
        offset = end_offset
    scan_end = SCAN_END_PATTERN.search(jfif_file, offset)
    if scan_end is None or scan_end[0] != END_OF_IMAGE:
        return None
    return JpegParts(b"".join(segments), jfif_file[offset : scan_end.start()])
