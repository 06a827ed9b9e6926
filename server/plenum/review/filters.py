"""Each filter first selects nodes by their stored counts, and then the readings of those nodes."""

from plenum.domain.completion import is_step_missing
from plenum.domain.enums import DeficiencyStatus, ToleranceVerdict
from plenum.review.outline import OutlineNode, ProjectOutline
from plenum.review.readings import Reading
from plenum.review.schemas import ReviewFilter


def is_node_listed(outline: ProjectOutline, node: OutlineNode, review_filter: ReviewFilter) -> bool:
    if node.id in outline.deleted_ids:
        has_responses = node.id in outline.response_counts_by_node_id
        # The root is listed even without responses, so that every deletion can be undone.
        is_relevant = has_responses or outline.is_deleted_root(node)
        return review_filter == ReviewFilter.DELETED and is_relevant
    match review_filter:
        case ReviewFilter.ALL:
            return node.has_template or node.id in outline.response_counts_by_node_id
        case ReviewFilter.OUT_OF_TOLERANCE:
            return node.has_template and node.flagged_count > 0
        case ReviewFilter.INCOMPLETE:
            return node.has_template and not node.is_complete
        case ReviewFilter.OPEN_DEFICIENCIES:
            return outline.get_marks(node).open_deficiency_count > 0
        case ReviewFilter.CORRECTED_DEFICIENCIES:
            return outline.get_marks(node).corrected_deficiency_count > 0
        case ReviewFilter.LATE:
            return outline.get_marks(node).late_count > 0
        case ReviewFilter.DELETED:
            return False


def filter_readings(readings: list[Reading], review_filter: ReviewFilter) -> list[Reading]:
    match review_filter:
        case ReviewFilter.ALL:
            return readings
        case ReviewFilter.OUT_OF_TOLERANCE:
            return [reading for reading in readings if is_flagged(reading)]
        case ReviewFilter.INCOMPLETE:
            # An item with no required step is incomplete until any one step is answered.
            return [reading for reading in readings if is_missing(reading)] or readings
        case ReviewFilter.OPEN_DEFICIENCIES:
            return filter_deficiencies(readings, DeficiencyStatus.OPEN)
        case ReviewFilter.CORRECTED_DEFICIENCIES:
            return filter_deficiencies(readings, DeficiencyStatus.CORRECTED)
        case ReviewFilter.LATE:
            return [reading for reading in readings if is_late(reading)]
        case ReviewFilter.DELETED:
            return [reading for reading in readings if reading.response]


def filter_deficiencies(readings: list[Reading], status: DeficiencyStatus) -> list[Reading]:
    return [
        reading
        for reading in readings
        if reading.response and reading.response.deficiency_status == status
    ]


def is_flagged(reading: Reading) -> bool:
    evaluation = reading.evaluation
    return evaluation is not None and evaluation.verdict == ToleranceVerdict.OUT_OF_TOLERANCE


def is_missing(reading: Reading) -> bool:
    return not reading.is_step_removed and is_step_missing(reading.step, reading.response)


def is_late(reading: Reading) -> bool:
    response = reading.response
    return response is not None and (
        response.arrived_after_submit or response.arrived_after_unassignment
    )
