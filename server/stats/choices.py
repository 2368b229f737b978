from django.db import models


class Position(models.TextChoices):
    PITCHER = "P"
    CATCHER = "C"
    FIRST_BASE = "1B"
    SECOND_BASE = "2B"
    THIRD_BASE = "3B"
    SHORTSTOP = "SS"
    INFIELD = "INF"
    LEFT_FIELD = "LF"
    CENTER_FIELD = "CF"
    RIGHT_FIELD = "RF"
    OUTFIELD = "OF"
    DESIGNATED_HITTER = "DH"
    UTILITY = "UTL"


class PositionGroup(models.TextChoices):
    """Players who compete for the same playing time. INFIELD and PITCHER are used when the source is no finer."""

    CATCHER = "C"
    FIRST_BASE = "1B"
    SECOND_BASE = "2B"
    THIRD_BASE = "3B"
    SHORTSTOP = "SS"
    INFIELD = "INF"
    OUTFIELD = "OF"
    UTILITY = "UTL"
    RIGHT_HANDED_PITCHER = "RHP"
    LEFT_HANDED_PITCHER = "LHP"
    PITCHER = "P"


class ClassYear(models.TextChoices):
    FRESHMAN = "Fr"
    SOPHOMORE = "So"
    JUNIOR = "Jr"
    SENIOR = "Sr"


class ThrowingHand(models.TextChoices):
    RIGHT = "R"
    LEFT = "L"
