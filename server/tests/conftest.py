import pytest
from flask_migrate import upgrade
from sqlalchemy import delete

from roamink.app import create_app
from roamink.database import db
from tests.support.database import create_temporary_database
from tests.support.settings import create_settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        with create_app(create_settings(database_url=url)).app_context():
            upgrade()
            db.engine.dispose()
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
