import pytest

from tests.support.device import create_token
from tests.support.images import create_image
from tests.support.records import create_photo, create_place

CHANGE_EVENT = {"name": "changed", "args": [], "namespace": "/"}


@pytest.fixture
def connect_socket(app):
    return lambda token: app.extensions["socketio"].test_client(app, auth={"token": token})


def receive_events(socket):
    # Yields to the background task that emits.
    socket.socketio.sleep(0)
    return socket.get_received()


def test_push_notifies_another_install_without_content(device, create_device, connect_socket):
    socket = connect_socket(create_device().token)

    device.push(create_place())

    assert receive_events(socket) == [CHANGE_EVENT]


def test_push_does_not_notify_its_sender(device, connect_socket):
    socket = connect_socket(device.token)

    device.push(create_place())

    assert receive_events(socket) == []


def test_push_does_not_notify_another_journal(device, create_device, connect_socket):
    create_device()
    socket = connect_socket(create_device("ben").token)

    device.push(create_place())

    assert receive_events(socket) == []


def test_stale_push_notifies_nobody(device, create_device, connect_socket):
    place = create_place()
    device.push(place)
    socket = connect_socket(create_device().token)

    device.push(place)

    assert receive_events(socket) == []


def test_signed_out_socket_receives_nothing(device, create_device, connect_socket):
    other_device = create_device()
    socket = connect_socket(other_device.token)
    other_device.request("POST", "/auth/sign-out")

    device.push(create_place())

    assert receive_events(socket) == []


def test_thumbnail_upload_notifies_another_install(device, create_device, connect_socket):
    photo = create_photo()
    device.push(photo)
    socket = connect_socket(create_device().token)

    device.upload(photo, create_image())

    assert receive_events(socket) == [CHANGE_EVENT]


def test_journal_deletion_notifies_another_install(device, create_device, connect_socket):
    socket = connect_socket(create_device().token)

    device.request("DELETE", "/sync/journal")

    assert receive_events(socket) == [CHANGE_EVENT]


@pytest.mark.parametrize("token", [None, 42, create_token()], ids=["null", "number", "unknown"])
def test_refuses_a_socket_without_a_bound_token(connect_socket, token):
    assert not connect_socket(token).is_connected()
