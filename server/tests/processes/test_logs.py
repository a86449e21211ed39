import socket

import socketio

from tests.support.device import Device
from tests.support.processes import TIMEOUT_SECONDS, HttpClient, wait_until
from tests.support.records import create_place


def test_logs_hold_no_coordinates_text_or_tokens(start_server, device):
    server, place = start_server(), create_place()
    remote_device = Device(HttpClient(server.http_url), device.token)
    geo_path = f"/geo/reverse?lat={place['latitude']}&lng={place['longitude']}"

    remote_device.push(place, place | {"latitude": 91})
    remote_device.request("GET", geo_path)
    remote_device.request(
        "GET", "/auth/callback?state=unknown&code=sign-in-code", allow_redirects=False
    )
    with socketio.SimpleClient() as client:
        auth = {"token": device.token}
        client.connect(
            server.http_url, auth=auth, transports="websocket", wait_timeout=TIMEOUT_SECONDS
        )
    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(f"GET {geo_path}\r\n\r\n".encode())
        connection.recv(1024)
    remote_device.pull_all()

    wait_until(lambda: "GET /sync/pull 200" in server.log_path.read_text())
    log = server.log_path.read_text()
    private_values = [str(place[field]) for field in ("latitude", "longitude", "title", "notes")]
    assert [
        value for value in [*private_values, device.token, "sign-in-code"] if value in log
    ] == []
    assert "Invalid request" in log
    assert "Traceback" not in log
