from pydantic import Field

from roamink.schemas import ApiModel, Text


class SignInRequest(ApiModel):
    redirect_uri: Text = Field(
        max_length=2048,
        description="Where the browser returns to. One of the server's APP_REDIRECT_URIS.",
        examples=["app.roamink.journal://sign-in"],
    )


class SignInResponse(ApiModel):
    authorization_url: str = Field(description="The page to open in the system browser.")


class CallbackQuery(ApiModel):
    state: Text = Field(max_length=256)
    code: Text | None = Field(default=None, max_length=4096)
    error: Text | None = Field(default=None, max_length=256)


class ExchangeRequest(ApiModel):
    code: Text = Field(min_length=1, max_length=256)


class ExchangeResponse(ApiModel):
    journal_id: str = Field(
        description="Opaque. The same for one identity, also after its journal was deleted."
    )
