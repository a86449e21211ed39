import pytest
from sqlalchemy import delete

from roamink.app import create_app
from roamink.database import db
from tests.support.database import create_temporary_database
from tests.support.device import Device, create_install
from tests.support.images import create_image
from tests.support.issuer import FakeIssuer
from tests.support.mail_sink import run_mail_sink
from tests.support.records import create_photo
from tests.support.settings import create_settings
from tests.support.wsgi import serve_in_thread


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change the settings of the app fixture."""
    return {}


@pytest.fixture
def settings(database_url, tmp_path, settings_overrides):
    values = {"database_url": database_url, "media_directory": tmp_path / "media"}
    return create_settings(**values | settings_overrides)


@pytest.fixture
def app(settings):
    app = create_app(settings)
    yield app
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_device(client, database_url):
    """Return a factory of signed-in devices. Those of one subject share a journal."""
    return lambda subject="ada": Device(client, create_install(database_url, subject))


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def issuer():
    issuer = FakeIssuer()
    with serve_in_thread(issuer.app) as issuer.url:
        yield issuer


@pytest.fixture
def uploaded_photo(device):
    photo = create_photo()
    device.push(photo)
    assert device.upload(photo, create_image()).status_code == 204
    return photo
