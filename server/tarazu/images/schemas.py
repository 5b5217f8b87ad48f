from sqlmodel import Field

from tarazu.schemas import ApiModel, ImageHash

MAX_DOWNLOAD_HASH_COUNT = 100


class UploadImageRequest(ApiModel):
    encoded_content: str = Field(description="A JPEG or PNG file of at most 2 MB, in base64")


class DownloadImagesRequest(ApiModel):
    hashes: list[ImageHash] = Field(max_length=MAX_DOWNLOAD_HASH_COUNT)


class EncodedImage(ApiModel):
    hash: str
    mime_type: str
    encoded_content: str


class DownloadImagesResponse(ApiModel):
    """A hash in neither list did not fit in this response and must be requested again."""

    images: list[EncodedImage]
    missing_hashes: list[str]
