"""gunicorn reads this file from the working directory."""

import logging
import re

wsgi_app = "roamink.wsgi:app"
# A sync or gthread worker stalls once open sockets outnumber its threads.
worker_class = "gevent"
keepalive = 75
graceful_timeout = 10
control_socket_disable = True
accesslog = "-"
# No address and no query string, which holds coordinates and sign-in codes.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(B)s %(M)sms"


def remove_query_strings(record: logging.LogRecord) -> bool:
    """gunicorn's error log quotes the request line of a malformed or failed request."""
    record.msg, record.args = re.sub(r"\?.*", "", record.getMessage()), None
    return True


logging.getLogger("gunicorn.error").addFilter(remove_query_strings)
