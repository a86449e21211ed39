from contextlib import ExitStack

import pytest

from tests.support.processes import run_server


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(exit_stack, tmp_path, database_url):
    return lambda **settings: exit_stack.enter_context(
        run_server(tmp_path, database_url=database_url, **settings)
    )
