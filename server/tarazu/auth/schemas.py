from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from tarazu.schemas import ApiModel, Name, ShortText

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
ProviderCredential = Annotated[str, StringConstraints(max_length=8192, pattern=r"^[!-~]+$")]


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class GoogleSignInRequest(ApiModel):
    id_token: ProviderCredential


class AppleSignInRequest(ApiModel):
    id_token: ProviderCredential
    authorization_code: ProviderCredential
    nonce: ProviderCredential
    # Apple gives the name to the app only, and only at the first sign-in.
    full_name: ShortText | None


class UpdateAccountRequest(ApiModel):
    display_name: Name


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
