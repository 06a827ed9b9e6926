"""Draws the sample photos."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

PHOTO_SIZE = (1200, 900)


def draw_nameplate(tag: str, ratings: dict[str, str]) -> bytes:
    image = create_background("#55616D", "#2B333B")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((150, 150, 1050, 750), 24, fill="#D7DBDF", outline="#8A939B", width=6)
    draw.rectangle((156, 215, 1044, 335), fill="#17365C")
    draw.text((600, 275), tag, font=ImageFont.load_default(72), fill="white", anchor="mm")
    font = ImageFont.load_default(44)
    for index, (name, value) in enumerate(ratings.items()):
        y = 410 + index * 85
        draw.text((220, y), name.upper(), font=font, fill="#49525B", anchor="lm")
        draw.text((980, y), value, font=font, fill="#11161B", anchor="rm")
        draw.line((220, y + 40, 980, y + 40), fill="#A5ADB4", width=2)
    for centre in [(185, 183), (1015, 183), (185, 717), (1015, 717)]:
        draw.circle(centre, 12, fill="#7A838B", outline="#49525B", width=2)
    return encode_jpeg(image)


def draw_ceiling_diffuser() -> bytes:
    image = create_background("#E9E6DF", "#BDB9B0")
    draw = ImageDraw.Draw(image)
    for x in (280, 920):
        draw.line((x, 0, x, 900), fill="#F8F7F4", width=22)
    for y in (130, 770):
        draw.line((0, y, 1200, y), fill="#F8F7F4", width=22)
    draw.rectangle((291, 141, 909, 759), fill="#FAFAF8", outline="#B4B2AC", width=3)
    for half_width in (255, 190, 125):
        box = (600 - half_width, 450 - half_width, 600 + half_width, 450 + half_width)
        draw.rectangle(box, fill="#EEEEEA", outline="#4D4F52", width=20)
    return encode_jpeg(image)


def draw_crushed_duct() -> bytes:
    image = create_background("#3A3632", "#17150F")
    draw = ImageDraw.Draw(image)
    for x in range(-40, 1260, 30):
        radius = min(190, 55 + abs(x - 620) // 2)
        box = (x - 42, 640 - 2 * radius, x + 42, 640)
        draw.ellipse(box, fill="#B7BDC3", outline="#636A71", width=5)
    draw.rectangle((565, 0, 675, 530), fill="#9C2B23", outline="#5E1813", width=6)
    draw.rectangle((0, 640, 1200, 690), fill="#8B8880")
    return encode_jpeg(image)


def create_background(top_color: str, bottom_color: str) -> Image.Image:
    top, bottom = (Image.new("RGB", PHOTO_SIZE, color) for color in (top_color, bottom_color))
    return Image.composite(bottom, top, Image.linear_gradient("L").resize(PHOTO_SIZE))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
