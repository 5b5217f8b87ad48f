import base64
import hashlib

import pytest

from tarazu.images.service import DOWNLOAD_BATCH_BYTES, MAX_IMAGE_BYTES
from tests.support.members import create_owner
from tests.support.staff import add_staff_member

PNG = b"\x89PNG\r\n\x1a\n" + b"pixels"
JPEG = b"\xff\xd8\xff\xe0" + b"pixels"


def calculate_hash(content):
    return hashlib.sha256(content).hexdigest()


def upload_image(member, content, image_hash=None):
    path = f"/images/{image_hash or calculate_hash(content)}"
    body = {"encodedContent": base64.b64encode(content).decode()}
    return member.send_business_request("PUT", path, json=body)


def download_images(member, *contents):
    body = {"hashes": [calculate_hash(content) for content in contents]}
    return member.send_business_request("POST", "/images/download", json=body)


def test_a_member_downloads_the_image_that_another_uploaded(owner):
    upload_image(owner, PNG)

    [image] = download_images(add_staff_member(owner), PNG).json()["images"]

    assert base64.b64decode(image["encodedContent"]) == PNG


@pytest.mark.parametrize(("content", "expected"), [(PNG, "image/png"), (JPEG, "image/jpeg")])
def test_the_mime_type_comes_from_the_content(owner, content, expected):
    upload_image(owner, content)

    assert download_images(owner, content).json()["images"][0]["mimeType"] == expected


def test_a_repeated_upload_succeeds(owner):
    upload_image(owner, PNG)

    assert upload_image(owner, PNG).status_code == 204


@pytest.mark.parametrize("content", [b"", b"<svg></svg>", b"%PDF-1.7"])
def test_a_file_that_is_not_jpeg_or_png_is_rejected(owner, content):
    assert upload_image(owner, content).json()["code"] == "invalid_image"


def test_a_hash_of_other_content_is_rejected(owner):
    assert upload_image(owner, PNG, calculate_hash(JPEG)).json()["code"] == "invalid_image"


@pytest.mark.parametrize("encoded_content", ["not base64!", "चीनी"])
def test_invalid_base64_is_rejected(owner, encoded_content):
    response = owner.send_business_request(
        "PUT", f"/images/{calculate_hash(PNG)}", json={"encodedContent": encoded_content}
    )

    assert response.json()["code"] == "invalid_image"


def test_an_image_of_exactly_2_mb_is_accepted(owner):
    assert upload_image(owner, PNG.ljust(MAX_IMAGE_BYTES)).status_code == 204


def test_an_image_over_2_mb_is_rejected(owner):
    assert upload_image(owner, PNG.ljust(MAX_IMAGE_BYTES + 1)).json()["code"] == "invalid_image"


def test_an_image_of_another_business_is_reported_as_missing(client, owner):
    upload_image(create_owner(client), PNG)

    response = download_images(owner, PNG).json()

    assert response == {"images": [], "missingHashes": [calculate_hash(PNG)]}


def test_an_image_beyond_the_batch_size_is_deferred_and_not_reported_as_missing(owner):
    contents = [PNG.ljust(DOWNLOAD_BATCH_BYTES), JPEG.ljust(DOWNLOAD_BATCH_BYTES)]
    for content in contents:
        upload_image(owner, content)

    response = download_images(owner, *contents).json()

    assert (len(response["images"]), response["missingHashes"]) == (1, [])
