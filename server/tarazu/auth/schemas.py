from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from tarazu.schemas import ApiModel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
