"""Photo upload and download. Decoding and storage run outside any database transaction."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile
from sqlalchemy.dialects.postgresql import insert

from finegram.auth.sessions import SessionId, authorize_session
from finegram.businesses.roles import ALL_ROLES, STOCK_ROLES
from finegram.core.clock import get_current_time
from finegram.core.dependencies import ResourcesDependency
from finegram.core.errors import NotFoundError
from finegram.core.schemas import Output
from finegram.photos.images import PhotoSize, render_sizes
from finegram.photos.models import Photo
from finegram.photos.stores import PhotoStore

router = APIRouter(tags=["photos"])


class UploadedPhoto(Output):
    id: UUID
    remote_key: str


async def get_photo_store(request: Request) -> PhotoStore:
    photo_store: PhotoStore = request.app.state.photo_store
    return photo_store


PhotoStoreDependency = Annotated[PhotoStore, Depends(get_photo_store)]


@router.post("/photos")
def upload_photo(
    photo_id: Annotated[UUID, Form(alias="id")],
    file: UploadFile,
    session_id: SessionId,
    resources: ResourcesDependency,
    photo_store: PhotoStoreDependency,
) -> UploadedPhoto:
    """Repeating an upload returns the stored key and keeps the first bytes."""
    with resources.session_factory.begin() as session:
        business_id = authorize_session(session, session_id, STOCK_ROLES).member.business_id
        photo = session.get(Photo, (business_id, photo_id))
    if photo is not None:
        return UploadedPhoto.model_validate(photo)
    remote_key = f"{business_id}/{photo_id}"
    for size, content in render_sizes(file.file).items():
        photo_store.write_photo(f"{remote_key}/{size}.jpg", content)
    with resources.session_factory.begin() as session:
        statement = insert(Photo).values(
            business_id=business_id,
            id=photo_id,
            remote_key=remote_key,
            created_at=get_current_time(),
        )
        session.execute(statement.on_conflict_do_nothing())
    return UploadedPhoto(id=photo_id, remote_key=remote_key)


@router.get("/photos/{photo_id}", response_class=Response)
def download_photo(
    photo_id: UUID,
    session_id: SessionId,
    resources: ResourcesDependency,
    photo_store: PhotoStoreDependency,
    size: PhotoSize = "full",
) -> Response:
    with resources.session_factory.begin() as session:
        business_id = authorize_session(session, session_id, ALL_ROLES).member.business_id
        photo = session.get(Photo, (business_id, photo_id))
    if photo is None:
        raise NotFoundError("photo")
    return Response(
        photo_store.read_photo(f"{photo.remote_key}/{size}.jpg"),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )
