from typing import ClassVar

from drafting.generator import DraftText, GenerationError
from drafting.prompt import Prompt

DEFAULT_DRAFT = DraftText(subject="2028 RHP Alex Demo", body="Coach Example,\n\nMy fastball is 87 mph.")


class FakeDraftGenerator:
    """Records each prompt, and returns or raises the queued results in order, then DEFAULT_DRAFT."""

    results: ClassVar[list[DraftText | GenerationError]] = []
    prompts: ClassVar[list[Prompt]] = []

    def is_configured(self) -> bool:
        return True

    def generate_draft(self, prompt: Prompt) -> DraftText:
        self.prompts.append(prompt)
        result = self.results.pop(0) if self.results else DEFAULT_DRAFT
        if isinstance(result, GenerationError):
            raise result
        return result
