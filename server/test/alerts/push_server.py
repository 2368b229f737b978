import json
import uuid

from test.loopback import LoopbackRequest, LoopbackResponse

MAX_MESSAGE_COUNT = 100
MAX_MESSAGE_BYTES = 4096
MAX_RECEIPT_ID_COUNT = 300


def build_request_error(status_code: int, code: str, **fields: object) -> LoopbackResponse:
    return LoopbackResponse({"errors": [{"code": code, "message": code, **fields}]}, status_code)


def build_message_error(code: str) -> dict[str, object]:
    return {"status": "error", "message": code, "details": {"error": code}}


class PushServer:
    """Follows the Expo push service's documented contract, and refuses a request that breaks its limits."""

    def __init__(self) -> None:
        self.requests: list[LoopbackRequest] = []
        self.responses_by_request_index: dict[int, LoopbackResponse] = {}
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}
        self.other_project_tokens: set[str] = set()
        self.messages_by_ticket_id: dict[str, dict] = {}

    @property
    def messages(self) -> list[dict]:
        return list(self.messages_by_ticket_id.values())

    @property
    def accepted_tokens(self) -> list[str]:
        return [message["to"] for message in self.messages]

    def handle_request(self, request: LoopbackRequest) -> LoopbackResponse:
        scripted_response = self.responses_by_request_index.get(len(self.requests))
        self.requests.append(request)
        handlers = {"/send": self.handle_send, "/getReceipts": self.handle_get_receipts}
        return scripted_response or handlers[request.path](request.parse_json())

    def handle_send(self, messages) -> LoopbackResponse:
        if not isinstance(messages, list) or len(messages) > MAX_MESSAGE_COUNT:
            return build_request_error(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        tokens_by_project: dict[str, list[str]] = {}
        for message in messages:
            project = "@other/app" if message["to"] in self.other_project_tokens else "@leadoff/app"
            tokens_by_project.setdefault(project, []).append(message["to"])
        if len(tokens_by_project) > 1:
            return build_request_error(400, "PUSH_TOO_MANY_EXPERIENCE_IDS", details=tokens_by_project)
        return LoopbackResponse({"data": [self.issue_ticket(message) for message in messages]})

    def issue_ticket(self, message) -> dict[str, object]:
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return build_message_error("MessageTooBig")
        if error_code := self.ticket_errors_by_token.get(message["to"]):
            return build_message_error(error_code)
        ticket_id = str(uuid.uuid4())
        self.messages_by_ticket_id[ticket_id] = message
        return {"status": "ok", "id": ticket_id}

    def handle_get_receipts(self, body) -> LoopbackResponse:
        if len(body["ids"]) > MAX_RECEIPT_ID_COUNT:
            return build_request_error(400, "PUSH_TOO_MANY_RECEIPTS")
        known_ids = self.messages_by_ticket_id.keys() & body["ids"]
        return LoopbackResponse({"data": {ticket_id: self.build_receipt(ticket_id) for ticket_id in known_ids}})

    def build_receipt(self, ticket_id: str) -> dict[str, object]:
        error_code = self.receipt_errors_by_token.get(self.messages_by_ticket_id[ticket_id]["to"])
        return build_message_error(error_code) if error_code else {"status": "ok"}
