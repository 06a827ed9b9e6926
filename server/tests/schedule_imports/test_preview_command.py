import json
from pathlib import Path

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "vav_schedule.csv"


def run_command(app, *options):
    return app.test_cli_runner().invoke(args=["preview-schedule", str(FIXTURE_PATH), *options])


def read_output(app, *options):
    return json.loads(run_command(app, *options).stdout)


def test_command_prints_the_header(app):
    assert read_output(app)["header"][:2] == ["Tag", "Served by"]


def test_command_maps_columns_to_the_steps_of_a_starter_template(app):
    mapping = read_output(app, "--template", "vav_box")["mapping"]

    assert mapping["design_values"]["Maximum airflow"] == "Max airflow (CFM)"


def test_command_prints_rows_in_natural_order(app):
    rows = read_output(app)["rows"]

    assert [row["tag"] for row in rows][:3] == ["VAV-1.2", "VAV-1.9", "VAV-1.10"]


def test_command_reads_each_number_column_without_a_template(app):
    assert list(read_output(app)["rows"][0]["design_values"].values()) == [640, 200, 1.4, 57.5]


def test_command_fails_with_the_cause_when_the_header_row_is_empty(app):
    result = run_command(app, "--header-row", "40")

    assert (result.exit_code, "Row 40 is empty" in result.stderr) == (1, True)
