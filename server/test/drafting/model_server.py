import json
import threading

from test.loopback import LoopbackRequest, LoopbackResponse

WAIT_TIMEOUT_SECONDS = 60


def build_completion(content: object, *, finish_reason: str = "stop") -> LoopbackResponse:
    choice = {"index": 0, "finish_reason": finish_reason, "message": {"role": "assistant", "content": content}}
    return LoopbackResponse({"object": "chat.completion", "choices": [choice]})


def build_draft_completion(
    *, subject: str = "2028 RHP Alex Demo", body: str = "My fastball is 87 mph."
) -> LoopbackResponse:
    return build_completion(json.dumps({"subject": subject, "body": body}))


class ModelServer:
    """A chat-completions endpoint that gives the queued responses in order, then a valid draft."""

    def __init__(self) -> None:
        self.responses: list[LoopbackResponse] = []
        self.requests: list[LoopbackRequest] = []
        self.is_paused = False
        self.condition = threading.Condition()

    def handle_request(self, request: LoopbackRequest) -> LoopbackResponse:
        with self.condition:
            self.requests.append(request)
            self.condition.notify_all()
            self.condition.wait_for(lambda: not self.is_paused, WAIT_TIMEOUT_SECONDS)
            return self.responses.pop(0) if self.responses else build_draft_completion()

    def pause_responses(self) -> None:
        self.is_paused = True

    def resume_responses(self) -> None:
        with self.condition:
            self.is_paused = False
            self.condition.notify_all()

    def wait_for_requests(self, request_count: int) -> None:
        with self.condition:
            assert self.condition.wait_for(lambda: len(self.requests) >= request_count, WAIT_TIMEOUT_SECONDS / 2)
