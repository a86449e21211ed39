from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}"


class ApiModel(BaseModel):
    """Base of every request and response: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


def validate_calendar_fields(value: str) -> str:
    try:
        datetime.fromisoformat(value)
    except ValueError:
        raise PydanticCustomError("calendar", "Date or time is out of range") from None
    return value


# These stay strings: each has one canonical form, so a record is returned exactly as it was sent.
Uuid = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
CalendarDate = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}$", json_schema_extra={"format": "date"}),
    AfterValidator(validate_calendar_fields),
]
Timestamp = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$", json_schema_extra={"format": "date-time"}),
    AfterValidator(validate_calendar_fields),
]

# PostgreSQL cannot store U+0000. pydantic itself rejects a lone surrogate.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
