import pytest

from test.drafting.fake_generator import FakeDraftGenerator
from test.drafting.model_server import ModelServer
from test.loopback import serve_http


@pytest.fixture
def fake_generator(settings):
    settings.DRAFT_GENERATOR = "test.drafting.fake_generator.FakeDraftGenerator"
    FakeDraftGenerator.results = []
    FakeDraftGenerator.prompts = []
    return FakeDraftGenerator


@pytest.fixture
def model_server(settings):
    server = ModelServer()
    with serve_http(server.handle_request) as url:
        settings.DRAFT_GENERATOR = "drafting.chat_completions.ChatCompletionsGenerator"
        settings.DRAFT_MODEL_URL = url
        settings.DRAFT_MODEL_NAME = "example-model"
        settings.DRAFT_MODEL_API_KEY = ""
        yield server
        server.resume_responses()
