"""The request of a push."""

from dataclasses import dataclass
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    BeforeValidator,
    Discriminator,
    Field,
    PlainValidator,
    StrictBool,
    Tag,
    TypeAdapter,
    ValidationError,
)

from plenum.domain.enums import DeficiencyStatus, EntryMethod, NodeKind
from plenum.domain.limits import (
    MAX_NODES_PER_PROJECT,
    MAX_PUSH_BATCH_SIZE,
    MAX_STEPS_PER_VERSION,
)
from plenum.domain.text import sanitise_text
from plenum.errors import ApiError, ErrorCode
from plenum.schemas import InputDecimal, NameText, Schema, TagText
from plenum.sync.schemas import InputTimestamp

MAX_SAFE_INTEGER = 2**53 - 1


def sanitise_if_text(value: object) -> object:
    return sanitise_text(value) if isinstance(value, str) else value


# Not trimmed: the device compares its own content with what the server returns.
ResponseText = Annotated[str, BeforeValidator(sanitise_if_text)]
SafeInteger = Annotated[int, Field(strict=True, ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


class ResponsePayload(Schema):
    """The whole content of the response. An omitted field is cleared."""

    node_id: UUID
    step_key: UUID
    step_id: UUID
    base_rev: SafeInteger | None = Field(description="Null if the device knew no revision.")
    entered_at: InputTimestamp
    entry_method: EntryMethod = EntryMethod.TYPED
    value_num: InputDecimal | None = None
    value_text: ResponseText | None = None
    initial_num: InputDecimal | None = None
    na: StrictBool = False
    na_reason: ResponseText = ""
    note: ResponseText = ""
    photo_ids: list[UUID] = Field(default=[])
    deficiency_status: DeficiencyStatus | None = None
    deficiency_description: ResponseText = ""


class NodeAddition(Schema):
    action: Literal["add"]
    parent_id: UUID | None
    kind: NodeKind
    name: NameText
    tag: TagText = ""
    sort: SafeInteger
    template_id: UUID | None = None
    template_version_id: UUID | None = None
    design_values: dict[UUID, InputDecimal] = Field(default={}, max_length=MAX_STEPS_PER_VERSION)


class NodePatch(Schema):
    """An omitted field keeps its value. Null detaches the template or removes a design value."""

    action: Literal["patch"]
    name: NameText | None = None
    tag: TagText | None = None
    sort: SafeInteger | None = None
    template_id: UUID | None = None
    template_version_id: UUID | None = None
    design_values: dict[UUID, InputDecimal | None] = Field(
        default={}, max_length=MAX_STEPS_PER_VERSION
    )


class NodeMove(Schema):
    action: Literal["move"]
    parent_id: UUID | None
    sort: SafeInteger


class NodeDeletion(Schema):
    pass


class SubmitPayload(Schema):
    review_round: SafeInteger
    template_version_ids: list[UUID] = Field(max_length=MAX_NODES_PER_PROJECT)


class ItemIdentity(Schema):
    id: UUID


class ProjectItem(ItemIdentity):
    project_id: UUID
    entity_id: UUID


class ResponseItem(ProjectItem):
    entity: Literal["response"]
    op: Literal["upsert"]
    payload: ResponsePayload


class NodeUpsertItem(ProjectItem):
    entity: Literal["node"]
    op: Literal["upsert"]
    payload: NodeAddition | NodePatch | NodeMove = Field(discriminator="action")


class NodeDeleteItem(ProjectItem):
    entity: Literal["node"]
    op: Literal["delete"]
    payload: NodeDeletion


class SubmitItem(ProjectItem):
    entity: Literal["submit"]
    op: Literal["upsert"]
    payload: SubmitPayload


@dataclass(frozen=True)
class MalformedItem:
    id: UUID
    error: ApiError


def get_item_tag(item: dict[str, Any]) -> str:
    return f"{item.get('entity')}_{item.get('op')}"


PushItem = Annotated[
    Annotated[ResponseItem, Tag("response_upsert")]
    | Annotated[NodeUpsertItem, Tag("node_upsert")]
    | Annotated[NodeDeleteItem, Tag("node_delete")]
    | Annotated[SubmitItem, Tag("submit_upsert")],
    Discriminator(
        get_item_tag,
        custom_error_type="unknown_item_type",
        custom_error_message="entity and op must name a type of item",
    ),
]
PUSH_ITEM_ADAPTER: TypeAdapter[PushItem] = TypeAdapter(PushItem)


def parse_push_item(value: object) -> PushItem | MalformedItem:
    """Only an item without a valid id fails the request, because no result could name it."""
    if not isinstance(value, dict):
        raise ValueError(f"item must be an object, got {type(value).__name__}")
    try:
        return PUSH_ITEM_ADAPTER.validate_python(value)
    except ValidationError as error:
        violation = error.errors(include_input=False)[0]
        field = ".".join(str(part) for part in violation["loc"][1:])
        message = sanitise_text(f"{field or 'item'}: {violation['msg']}")
        return MalformedItem(
            ItemIdentity.model_validate(value).id,
            ApiError(422, ErrorCode.INVALID_REQUEST, message, {"field": field}),
        )


class PushRequest(Schema):
    device_id: UUID
    items: list[
        Annotated[
            PushItem | MalformedItem,
            PlainValidator(parse_push_item, json_schema_input_type=PushItem),
        ]
    ] = Field(max_length=MAX_PUSH_BATCH_SIZE)
