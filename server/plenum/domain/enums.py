from enum import StrEnum, auto


class Role(StrEnum):
    AUTHOR = auto()
    TECHNICIAN = auto()


class WorkType(StrEnum):
    TAB = auto()
    STARTUP = auto()
    COMMISSIONING = auto()
    ENERGY_AUDIT = auto()


class ProjectStatus(StrEnum):
    DRAFT = auto()
    ASSIGNED = auto()
    IN_PROGRESS = auto()
    SUBMITTED = auto()
    COMPLETE = auto()


class NodeKind(StrEnum):
    SYSTEM = auto()
    EQUIPMENT = auto()
    POINT = auto()


class StepInput(StrEnum):
    CHECK = auto()
    NUMBER = auto()
    TEXT = auto()
    CHOICE = auto()
    PHOTO = auto()
    CALCULATED = auto()


class DesignSource(StrEnum):
    FIXED = auto()
    PER_EQUIPMENT = auto()
    NONE = auto()


class ToleranceKind(StrEnum):
    PERCENT = auto()
    PERCENT_RANGE = auto()
    ABSOLUTE = auto()


class ToleranceVerdict(StrEnum):
    WITHIN = auto()
    AT_LIMIT = auto()
    OUT_OF_TOLERANCE = auto()
    NOT_JUDGED = auto()


class CalculationOperation(StrEnum):
    SUM = auto()
    DIFFERENCE = auto()
    PRODUCT = auto()
    RATIO = auto()
    AVERAGE = auto()
    PERCENT_IMBALANCE = auto()


class EntryMethod(StrEnum):
    TYPED = auto()
    FILLED = auto()


class DeficiencyStatus(StrEnum):
    OPEN = auto()
    CORRECTED = auto()
