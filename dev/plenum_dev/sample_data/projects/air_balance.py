from plenum.domain.enums import ProjectStatus, WorkType
from plenum_dev.sample_data.descriptions import (
    PRIYA,
    SAM,
    Answer,
    Answers,
    SampleNode,
    SampleProject,
    build_system,
)
from plenum_dev.sample_data.equipment import (
    build_air_handler,
    build_exhaust_fan,
    build_vav_box,
    record_findings,
)
from plenum_dev.sample_data.photos import draw_ceiling_diffuser, draw_crushed_duct

OFFICE_ROOMS = [
    "Reception",
    "Open office north",
    "Open office east",
    "Open office south",
    "Open office west",
    "Large conference",
    "Small conference",
    "Corner office",
    "Huddle rooms",
    "Training room",
    "Break room",
    "Copy room",
    "Lift lobby",
]
CLINIC_ROOMS = ["Waiting room", "Exam rooms", "Nurses’ station", "Laboratory", "Staff room"]

OUTLET_COUNTS = [3, 5, 4, 4, 5, 3]


def build_floor(floor: int, rooms: list[str], measured_box_count: int) -> SampleNode:
    boxes = [
        build_vav_box(
            room,
            f"{floor}{index + 1:02}",
            OUTLET_COUNTS[index % len(OUTLET_COUNTS)],
            is_measured=index < measured_box_count,
        )
        for index, room in enumerate(rooms)
    ]
    tag = f"AHU-{floor}"
    air_handler = build_air_handler(tag, boxes, is_measured=measured_box_count == len(rooms))
    return build_system(f"Level {floor} supply air", tag, [air_handler, *boxes])


def build_office() -> SampleProject:
    systems = [
        build_floor(1, OFFICE_ROOMS, measured_box_count=13),
        build_floor(2, OFFICE_ROOMS, measured_box_count=7),
        build_floor(3, OFFICE_ROOMS, measured_box_count=0),
        build_floor(4, OFFICE_ROOMS[:10], measured_box_count=0),
        build_system(
            "Exhaust",
            "EX",
            [
                build_exhaust_fan("Toilet exhaust", "EF-1", 1800, is_measured=True),
                build_exhaust_fan("Break room exhaust", "EF-2", 900, is_measured=True),
                build_exhaust_fan("Electrical room exhaust", "EF-3", 650, is_measured=False),
            ],
        ),
    ]
    findings: dict[str, Answers] = {
        "SD-102.3": {
            "Airflow": Answer(
                96,
                initial=88,
                note="Damper is fully open. The other outlets on this box reach design.",
                deficiency="Flexible duct is crushed under a sprinkler main.",
                photo=draw_crushed_duct(),
            ),
            "Damper position": "Open",
        },
        "SD-106.2": {
            "Airflow": Answer(462, initial=505, deficiency="Branch has no balancing damper."),
            "Damper position": "No damper",
            "Photo": Answer(photo=draw_ceiling_diffuser()),
        },
        "SD-112.3": {"Airflow": Answer(na_reason="Outlet removed by a ceiling plan revision")},
        "VAV-104": {
            "Damper travels fully open and closed": Answer(
                1, deficiency="Actuator was loose on the damper shaft.", is_corrected=True
            )
        },
        "VAV-203": {
            "Minimum airflow": Answer(610, note="Controller minimum differs from the schedule.")
        },
        "SD-205.4": {"Airflow": Answer(118, initial=104, note="Last outlet on the run.")},
        "EF-2": {"Motor amps": Answer(6.3, deficiency="Motor runs above its nameplate amps.")},
    }
    return SampleProject(
        "Harbor Point Offices",
        "410 Harbor Street, Tacoma",
        WorkType.TAB,
        ProjectStatus.IN_PROGRESS,
        [SAM, PRIYA],
        record_findings(systems, findings),
    )


def build_clinic() -> SampleProject:
    systems = [
        build_floor(1, CLINIC_ROOMS, measured_box_count=len(CLINIC_ROOMS)),
        build_system(
            "Exhaust",
            "EX",
            [
                build_exhaust_fan("Toilet exhaust", "EF-1", 600, is_measured=True),
                build_exhaust_fan("Laboratory exhaust", "EF-2", 850, is_measured=True),
            ],
        ),
    ]
    findings: dict[str, Answers] = {
        "SD-102.5": {
            "Airflow": Answer(
                112,
                initial=97,
                note="Reported to the mechanical contractor on site.",
                deficiency="Flexible duct is pinched above the corridor wall.",
                photo=draw_crushed_duct(),
            ),
            "Damper position": "Open",
        },
        "SD-101.1": {"Photo": Answer(photo=draw_ceiling_diffuser())},
        "EF-2": {
            "Rotation is correct": Answer(
                1, deficiency="Fan ran backwards; the electrician rewired it.", is_corrected=True
            )
        },
    }
    return SampleProject(
        "Cedar Grove Clinic",
        "88 Cedar Grove Road, Olympia",
        WorkType.TAB,
        ProjectStatus.SUBMITTED,
        [SAM],
        record_findings(systems, findings),
        age_in_days=3,
    )


def build_library() -> SampleProject:
    rooms = ["Reading room", "Children’s area", "Study rooms"]
    return SampleProject(
        "Eastside Branch Library",
        "1520 Alder Avenue, Bellevue",
        WorkType.TAB,
        ProjectStatus.DRAFT,
        [],
        [build_floor(1, rooms, measured_box_count=0)],
    )
