"""The types in which the sample projects are described."""

from dataclasses import dataclass, field

from plenum.domain.enums import NodeKind, ProjectStatus, Role, StepInput, WorkType
from plenum.plan_templates.starters import STARTERS_BY_SLUG


@dataclass(frozen=True)
class SampleUser:
    email: str
    display_name: str
    role: Role


AUTHOR = SampleUser("dana@example.com", "Dana Whitfield", Role.AUTHOR)
SAM = SampleUser("sam@example.com", "Sam Okafor", Role.TECHNICIAN)
PRIYA = SampleUser("priya@example.com", "Priya Raman", Role.TECHNICIAN)
TECHNICIANS = [SAM, PRIYA]


@dataclass(frozen=True)
class Answer:
    value: float | str | None = None
    initial: float | None = None
    note: str = ""
    na_reason: str = ""
    deficiency: str = ""
    is_corrected: bool = False
    photo: bytes | None = None


# Keyed by step label. A bare value stands for Answer(value).
Answers = dict[str, Answer | float | str]


@dataclass(frozen=True)
class SampleNode:
    kind: NodeKind
    name: str
    tag: str = ""
    starter_slug: str | None = None
    # Keyed by step label.
    design_values: dict[str, float] = field(default_factory=dict)
    answers: Answers = field(default_factory=dict)
    children: list["SampleNode"] = field(default_factory=list)


@dataclass(frozen=True)
class SampleProject:
    name: str
    site: str
    work_type: WorkType
    status: ProjectStatus
    # The first one enters the answers.
    assignees: list[SampleUser]
    systems: list[SampleNode]
    age_in_days: int = 0


def build_system(name: str, tag: str, children: list[SampleNode]) -> SampleNode:
    return SampleNode(NodeKind.SYSTEM, name, tag, children=children)


def tick_checks(starter_slug: str) -> Answers:
    steps = STARTERS_BY_SLUG[starter_slug].steps
    return {step.label: 1 for step in steps if step.input == StepInput.CHECK}
