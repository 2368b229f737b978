"""Each rule as a field validator, which names the fault, and as a database constraint."""

import re
from decimal import Decimal

from django.core.validators import BaseValidator, MaxValueValidator, MinValueValidator, RegexValidator
from django.db.models import CheckConstraint, Q, TextChoices

Number = int | Decimal

# Looser than Django's URL and email validators, so that the server accepts whatever the app's forms do.
validate_http_url = RegexValidator(
    r"^(https?://\S+)?\Z", "Enter a link that starts with http:// or https://.", flags=re.IGNORECASE
)
validate_email_address = RegexValidator(r"^([^\s@]+@[^\s@]+)?\Z", "Enter a valid email address.")


def build_range_validators(minimum: Number, maximum: Number) -> list[BaseValidator]:
    return [MinValueValidator(minimum), MaxValueValidator(maximum)]


def build_range_constraint(field_name: str, minimum: Number, maximum: Number) -> CheckConstraint:
    condition = Q((f"{field_name}__range", (minimum, maximum)))
    return CheckConstraint(condition=condition, name=f"%(class)s_{field_name}_in_range")


def build_choice_constraint(field_name: str, choices: type[TextChoices]) -> CheckConstraint:
    return CheckConstraint(condition=Q((f"{field_name}__in", choices.values)), name=f"%(class)s_{field_name}_is_valid")
