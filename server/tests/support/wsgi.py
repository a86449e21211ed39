from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server


@contextmanager
def serve_in_thread(app):
    """Serve a WSGI app on a free loopback port and yield its URL."""
    server = make_server("127.0.0.1", 0, app)
    Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
