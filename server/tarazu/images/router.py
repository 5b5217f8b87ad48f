from fastapi import APIRouter

from tarazu.access.dependencies import MemberAccess
from tarazu.dependencies import DatabaseSession
from tarazu.images import service
from tarazu.images.schemas import DownloadImagesRequest, DownloadImagesResponse, UploadImageRequest
from tarazu.schemas import ImageHash

# The largest image is 2.7 MiB in base64.
MAX_UPLOAD_BODY_BYTES = 3 * 1024 * 1024

router = APIRouter(prefix="/businesses/{business_id}/images", tags=["images"])


@router.put("/{image_hash}", status_code=204, max_body_size=MAX_UPLOAD_BODY_BYTES)
def upload_image(
    image_hash: ImageHash, body: UploadImageRequest, access: MemberAccess, session: DatabaseSession
) -> None:
    service.store_image(session, access.business_id, image_hash, body.encoded_content)


@router.post("/download")
def download_images(
    body: DownloadImagesRequest, access: MemberAccess, session: DatabaseSession
) -> DownloadImagesResponse:
    return service.load_images(session, access.business_id, body.hashes)
