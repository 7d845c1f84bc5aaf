import re


def test_brand_stylesheet_names_fonts_that_are_served(client):
    font_paths = re.findall(r'url\("(.+?)"\)', client.get("/static/brand.css").text)

    signatures = [client.get(f"/static/{path}").content[:4] for path in font_paths]

    assert signatures == [b"wOF2"] * 4
