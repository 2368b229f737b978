from django.db.models import TextChoices


class RecordType(TextChoices):
    PROFILES = "profiles"
    PIPELINE_ENTRIES = "pipelineEntries"
    CONTACT_LOGS = "contactLogs"
    OFFERS = "offers"
    TEMPLATES = "templates"
    DRAFTS = "drafts"
    CUSTOM_STAFF_MEMBERS = "customStaffMembers"
    ALERT_READS = "alertReads"


class Mode(TextChoices):
    HIGH_SCHOOL = "highSchool"
    PORTAL = "portal"


class Position(TextChoices):
    RIGHT_HANDED_PITCHER = "RHP"
    LEFT_HANDED_PITCHER = "LHP"
    CATCHER = "C"
    FIRST_BASE = "1B"
    SECOND_BASE = "2B"
    THIRD_BASE = "3B"
    SHORTSTOP = "SS"
    LEFT_FIELD = "LF"
    CENTER_FIELD = "CF"
    RIGHT_FIELD = "RF"
    OUTFIELD = "OF"
    UTILITY = "UTL"
    DESIGNATED_HITTER = "DH"


class Bats(TextChoices):
    RIGHT = "R"
    LEFT = "L"
    SWITCH = "S"


class Throws(TextChoices):
    RIGHT = "R"
    LEFT = "L"


class Stage(TextChoices):
    RESEARCHING = "researching"
    CONTACTED = "contacted"
    IN_CONVERSATION = "inConversation"
    VISITED = "visited"
    OFFERED = "offered"
    COMMITTED = "committed"
    DECLINED = "declined"


class ContactType(TextChoices):
    EMAIL = "email"
    PHONE = "phone"
    TEXT = "text"
    DM = "dm"
    VISIT = "visit"


class ContactDirection(TextChoices):
    OUTBOUND = "outbound"
    INBOUND = "inbound"


class ScholarshipType(TextChoices):
    ATHLETIC = "athletic"
    ACADEMIC = "academic"
    COMBINED = "combined"
    WALK_ON = "walkOn"
    PREFERRED_WALK_ON = "preferredWalkOn"


class OfferStatus(TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class Channel(TextChoices):
    EMAIL = "email"
    DM = "dm"


class DraftStatus(TextChoices):
    DRAFT = "draft"
    SENT = "sent"
