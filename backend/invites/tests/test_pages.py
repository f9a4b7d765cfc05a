import re

from tests.factories import InviteFactory


def test_invite_page_displays_the_code(client):
    assert "K7QM 4XPD" in client.get("/join/k7qm-4xpd").text


def test_invite_page_links_to_the_app(client):
    assert 'href="daystack://join/K7QM4XPD">Open in Daystack<' in client.get("/join/K7QM4XPD").text


def test_invite_page_is_the_same_whether_or_not_the_invite_exists(client):
    expected_html = client.get("/join/K7QM4XPD").text

    InviteFactory(code="K7QM4XPD")

    assert client.get("/join/K7QM4XPD").text == expected_html


def test_invite_page_does_not_echo_a_malformed_code(client):
    response = client.get("/join/<marquee>")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text
    assert "marquee" not in response.text.lower()


def test_invite_page_links_to_the_app_store_when_configured(client, settings):
    settings.APP_STORE_URL = "https://store.example.com/daystack"

    assert f'href="{settings.APP_STORE_URL}"' in client.get("/join/K7QM4XPD").text


def test_fonts_of_the_invite_page_are_served_from_its_origin(client):
    font_paths = re.findall(r"url\('(.+?)'\)", client.get("/join/K7QM4XPD").text)

    assert [client.get(path).content[:4] for path in font_paths] == [b"wOF2", b"wOF2"]


def test_site_association_assigns_invite_links_to_the_app(client, settings):
    settings.APPLE_APP_ID = "ABCDE12345.com.example.daystack"

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": [settings.APPLE_APP_ID], "components": [{"/": "/join/*"}]}
    ]
