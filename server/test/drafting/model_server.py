import json
import threading

from test.json_server import JsonReply, JsonRequest

WAIT_TIMEOUT_SECONDS = 60


def build_completion(content: object, *, finish_reason: str = "stop") -> JsonReply:
    choice = {"index": 0, "finish_reason": finish_reason, "message": {"role": "assistant", "content": content}}
    return JsonReply({"object": "chat.completion", "choices": [choice]})


def build_draft_completion(*, subject: str = "2028 RHP Alex Demo", body: str = "My fastball is 87 mph.") -> JsonReply:
    return build_completion(json.dumps({"subject": subject, "body": body}))


class ModelServer:
    """A chat-completions endpoint that gives the queued replies in order, then a valid draft."""

    def __init__(self) -> None:
        self.replies: list[JsonReply] = []
        self.requests: list[JsonRequest] = []
        self.is_paused = False
        self.condition = threading.Condition()

    def handle_request(self, request: JsonRequest) -> JsonReply:
        with self.condition:
            self.requests.append(request)
            self.condition.notify_all()
            self.condition.wait_for(lambda: not self.is_paused, WAIT_TIMEOUT_SECONDS)
            return self.replies.pop(0) if self.replies else build_draft_completion()

    def pause_replies(self) -> None:
        self.is_paused = True

    def resume_replies(self) -> None:
        with self.condition:
            self.is_paused = False
            self.condition.notify_all()

    def wait_for_requests(self, request_count: int) -> None:
        with self.condition:
            assert self.condition.wait_for(lambda: len(self.requests) >= request_count, WAIT_TIMEOUT_SECONDS / 2)
