"""Draws a sample photo of a paper ticket."""

from io import BytesIO

from PIL import Image, ImageDraw

from evenside.models.ticket import Ticket


def draw_ticket_image(ticket: Ticket) -> bytes:
    paper = Image.new("RGBA", (620, 940), "#FBFAF4")
    draw = ImageDraw.Draw(paper)
    draw.rectangle((0, 0, 620, 150), fill="#E8862B")
    draw.text((310, 75), "SAMPLE CITATION", fill="white", font_size=56, anchor="mm")
    rows = {
        "NUMBER": ticket.number,
        "DATE": f"{ticket.issued_on:%m/%d/%Y}",
        "LOCATION": ticket.location,
        "AMOUNT DUE": f"${ticket.amount:.2f}",
    }
    for index, (label, value) in enumerate(rows.items()):
        top = 195 + index * 135
        draw.text((48, top), label, fill="#6B7280", font_size=26)
        draw.text((48, top + 36), value, fill="#111827", font_size=48)
    left = 48
    for digit in ticket.number * 4:
        bar_width = 3 + int(digit) % 4 * 2
        draw.rectangle((left, 770, left + bar_width, 890), fill="#111827")
        left += bar_width + 8
    rotated_paper = paper.rotate(4, Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", (900, 1200), "#39434F")
    photo.paste(rotated_paper, (108, 108), rotated_paper)
    output = BytesIO()
    photo.save(output, "JPEG", quality=90)
    return output.getvalue()
