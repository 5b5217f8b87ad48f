import base64
import hashlib
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from tarazu.errors import InvalidRequestError
from tarazu.images.models import Image
from tarazu.images.schemas import DownloadImagesResponse, EncodedImage

MAX_IMAGE_BYTES = 2 * 1024 * 1024
# Small enough to arrive within the app's 15 s timeout on a slow mobile connection.
DOWNLOAD_BATCH_BYTES = 256 * 1024

_MIME_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PNG\r\n\x1a\n": "image/png"}


class InvalidImageError(InvalidRequestError):
    default_code = "invalid_image"


def store_image(session: Session, business_id: UUID, image_hash: str, encoded_content: str) -> None:
    content = _decode_content(encoded_content)
    if len(content) > MAX_IMAGE_BYTES:
        raise InvalidImageError(f"The image has {len(content)} bytes; limit {MAX_IMAGE_BYTES}")
    if hashlib.sha256(content).hexdigest() != image_hash:
        raise InvalidImageError(f"The SHA-256 of encodedContent is not {image_hash}")
    row = {
        "business_id": business_id,
        "hash": image_hash,
        "mime_type": _detect_mime_type(content),
        "content": content,
    }
    session.exec(insert(Image).values(row).on_conflict_do_nothing())
    session.commit()


def load_images(session: Session, business_id: UUID, hashes: list[str]) -> DownloadImagesResponse:
    """Return stored images until they reach DOWNLOAD_BATCH_BYTES, and at least one."""
    sizes_query = select(Image.hash, func.length(Image.content)).where(
        Image.business_id == business_id, col(Image.hash).in_(hashes)
    )
    byte_counts: dict[str, int] = dict(session.exec(sizes_query).all())

    batch_hashes = []
    batch_byte_count = 0
    for image_hash, byte_count in byte_counts.items():
        if batch_byte_count >= DOWNLOAD_BATCH_BYTES:
            break
        batch_hashes.append(image_hash)
        batch_byte_count += byte_count

    images = session.exec(
        select(Image).where(Image.business_id == business_id, col(Image.hash).in_(batch_hashes))
    )
    return DownloadImagesResponse(
        images=[_encode_image(image) for image in images],
        missing_hashes=[image_hash for image_hash in hashes if image_hash not in byte_counts],
    )


def _decode_content(encoded_content: str) -> bytes:
    try:
        return base64.b64decode(encoded_content, validate=True)
    except ValueError as error:
        raise InvalidImageError("encodedContent is not valid base64") from error


def _detect_mime_type(content: bytes) -> str:
    for signature, mime_type in _MIME_TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            return mime_type
    raise InvalidImageError("encodedContent has neither a JPEG nor a PNG signature")


def _encode_image(image: Image) -> EncodedImage:
    encoded_content = base64.b64encode(image.content).decode()
    return EncodedImage(hash=image.hash, mime_type=image.mime_type, encoded_content=encoded_content)
