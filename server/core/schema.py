from typing import Any


def add_error_responses(result: dict[str, Any], **hook_arguments: object) -> dict[str, Any]:
    """drf-spectacular hook: declare the shared error shape as every operation's default response."""
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
            }
    return result
