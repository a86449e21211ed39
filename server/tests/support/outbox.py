from tests.support.database import execute_sql

SUPPORT_REQUEST = {"message": "Où est mon café ? 🌍", "email": "ada@roamink.test"}


def expire_retry_delays(database_url: str) -> None:
    execute_sql(database_url, "UPDATE support_messages SET next_attempt_at = now()")
