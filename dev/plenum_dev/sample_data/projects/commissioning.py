from plenum.domain.enums import NodeKind, ProjectStatus, WorkType
from plenum_dev.sample_data.descriptions import SAM, SampleNode, SampleProject, build_system


def build_school() -> SampleProject:
    setpoints = {"Duct static pressure": 1.2, "Supply air temperature": 55}
    air_handlers = [
        SampleNode(
            NodeKind.EQUIPMENT,
            f"{area} air handler",
            f"AHU-{number}",
            "air_handler_functional_test",
            setpoints,
        )
        for number, area in enumerate(["Classroom wing", "Gymnasium", "Cafeteria"], start=1)
    ]
    targets: dict[str, float] = {
        "Outdoor airflow": 9400,
        "Carbon dioxide above outdoors": 700,
        "Space temperature": 72,
        "Relative humidity": 60,
    }
    checklist = SampleNode(
        NodeKind.EQUIPMENT, "Green-building checklist", "GB-1", "green_building_checklist", targets
    )
    return SampleProject(
        "Maple Ridge Middle School",
        "700 Ridge Road, Kent",
        WorkType.COMMISSIONING,
        ProjectStatus.ASSIGNED,
        [SAM],
        [
            build_system("Air handling", "AH", air_handlers),
            build_system("Whole building", "WB", [checklist]),
        ],
    )
