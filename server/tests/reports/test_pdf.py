import re
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from plenum.domain.enums import ProjectStatus, StepInput
from plenum.domain.units import UNIT_CATALOGUE
from tests.support.factories import build_step
from tests.support.report_files import read_pdf_pages
from tests.support.review import ReviewedProject
from tests.support.sync import SyncClient

# With no more than a few deficiencies, these are the cover, the summary and the deficiencies.
FRONT_PAGE_COUNT = 3


def read_pages(reviewed):
    return read_pdf_pages(reviewed.download_report("pdf"))


def read_system_text(reviewed):
    return " ".join(read_pages(reviewed)[FRONT_PAGE_COUNT:-1])


def test_cover_names_the_firm_the_project_and_the_technician(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=500)

    cover = read_pages(reviewed)[0]

    for text in ["Northline Air Balance", "Harbor Point Offices", "Quay Street", "Sam Technician"]:
        assert text in cover


def test_outline_lists_the_sections_in_order(reviewed):
    outlet = reviewed.add_item("SD-1", reviewed.add_node(name="AHU-1"))
    reviewed.save_response(outlet, photo_ids=[uuid4()])

    outline = PdfReader(BytesIO(reviewed.download_report("pdf"))).outline

    assert [entry.title for entry in outline] == [
        "Summary",
        "Deficiencies",
        "AHU-1",
        "Photos",
        "Signatures and abbreviations",
    ]


def test_every_page_is_marked_draft_until_the_project_is_complete(reviewed):
    reviewed.project.status = ProjectStatus.SUBMITTED

    assert all("DRAFT" in page for page in read_pages(reviewed))


def test_complete_project_is_not_marked_draft(reviewed):
    reviewed.project.status = ProjectStatus.COMPLETE

    assert "draft" not in " ".join(read_pages(reviewed)).lower()


def test_pages_after_the_cover_are_numbered(reviewed):
    pages = read_pages(reviewed)

    numbers = [re.findall(r"Page \d+ of \d+", page) for page in pages]

    assert numbers == [[], ["Page 2 of 4"], ["Page 3 of 4"], ["Page 4 of 4"]]


def test_contents_give_the_page_on_which_a_system_starts(reviewed):
    reviewed.add_items(80, reviewed.add_node(name="AHU-1"))
    reviewed.add_item("EF-1", reviewed.add_node(name="Exhaust"))

    pages = read_pages(reviewed)

    [page_number] = re.findall(r"Exhaust 0 of 1 0 0 0 0 (\d+)", pages[1])
    assert "Exhaust 1 item" in pages[int(page_number) - 1]


def test_row_has_design_initial_final_and_a_flagged_percent(author, technician):
    reviewed = ReviewedProject.create(author, technician, [build_step(records_initial=True)])
    reviewed.save_response(reviewed.add_items(2)[0], value_num=1430.5, initial_num=310)

    assert "SD-0 VAV box 500 310 1,430.5 ⚑ 286.1%" in read_system_text(reviewed)


def test_total_row_skips_rows_that_are_not_applicable(reviewed):
    first, second, skipped = reviewed.add_items(3)
    reviewed.save_response(first, value_num=450)
    reviewed.save_response(second, value_num=500)
    reviewed.save_response(skipped, na=True, na_reason="Blanked")

    assert "Total 1,000 950 95.0% Average 500 475" in read_system_text(reviewed)


def test_outlets_have_a_subtotal_for_each_parent(reviewed):
    for tag, value in [("VAV-1", 450), ("VAV-2", 520)]:
        for outlet in reviewed.add_items(2, reviewed.add_item(tag, version=None)):
            reviewed.save_response(outlet, value_num=value)

    subtotals = re.findall(r"Subtotal 1,000 (\S+)", read_system_text(reviewed))

    assert subtotals == ["900", "1,040"]


def test_reason_and_note_follow_their_row(reviewed):
    outlet = reviewed.add_items(2)[0]
    reviewed.save_response(outlet, na=True, na_reason="Blanked", note="See RFI 12")

    assert "Airflow – N/A: Blanked Airflow – See RFI 12 SD-1" in read_system_text(reviewed)


def test_remark_that_many_rows_share_is_printed_once(reviewed):
    for outlet in reviewed.add_items(4)[:3]:
        reviewed.save_response(outlet, na=True, na_reason="Blanked")

    assert re.findall(r"Blanked.*?\)", read_system_text(reviewed)) == ["Blanked (SD-0, SD-1, SD-2)"]


def test_answer_under_an_older_version_is_marked(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=500)
    reviewed.update_template([build_step(step_key=reviewed.version.steps[0].step_key)])

    assert "Answered under version 1 of Air outlet" in read_system_text(reviewed)


def test_table_repeats_its_header_on_each_page(reviewed):
    reviewed.add_items(120)

    table_pages = [page for page in read_pages(reviewed) if "SD-" in page]

    assert len(table_pages) > 2
    assert all("Airflow CFM, ±10% Design Final % design" in page for page in table_pages)


def test_wide_template_is_split_into_parts_that_keep_every_step(author, technician):
    steps = [build_step(label=f"Point-{index}") for index in range(12)]
    reviewed = ReviewedProject.create(author, technician, steps)
    reviewed.add_items(6)

    text = read_system_text(reviewed)

    assert "Air outlet, part 2 of" in text
    assert set(re.findall(r"Point-\d+", text)) == {step.label for step in steps}


def test_grid_omits_an_optional_step_that_no_item_answered(author, technician):
    steps = [build_step(), build_step(label="Velocity", required=False)]
    reviewed = ReviewedProject.create(author, technician, steps)
    reviewed.add_items(2)

    assert "Velocity" not in read_system_text(reviewed)


def test_single_item_is_a_form_with_a_row_for_each_step(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=480)

    assert "Airflow 500 ±10% 480 CFM 96.0%" in read_system_text(reviewed)


def test_answer_that_is_taller_than_a_page_is_printed_whole(author, technician):
    reviewed = ReviewedProject.create(author, technician, [build_step(input=StepInput.TEXT)])
    lines = [f"line{index}" for index in range(200)]
    reviewed.save_response(reviewed.add_item("SD-1"), value_text="\n".join(lines))

    assert re.findall(r"line\d+", read_system_text(reviewed)) == lines


def test_deficiency_log_has_the_number_status_and_photo_reference(reviewed):
    deficiency = {"deficiency_status": "open", "deficiency_description": "Damper is stuck."}
    reviewed.save_response(reviewed.add_item("SD-1"), photo_ids=[uuid4()], **deficiency)

    log = read_pages(reviewed)[2]

    assert "1 Open Other equipment SD-1 Airflow Damper is stuck. See photo 1." in log


def test_uploaded_photo_is_embedded_with_its_caption(reviewed):
    photo_id = uuid4()
    reviewed.save_response(reviewed.add_item("SD-1"), photo_ids=[photo_id])
    SyncClient(reviewed.technician).upload_photo(photo_id)

    photo_page = PdfReader(BytesIO(reviewed.download_report("pdf"))).pages[-2]

    assert len(photo_page.images) == 1
    assert "Photo 1 · SD-1" in photo_page.extract_text()


def test_awaited_photo_has_a_placeholder(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), photo_ids=[uuid4()])

    assert "This photo has not been uploaded yet." in read_pages(reviewed)[-2]


@pytest.mark.parametrize(
    "note",
    [
        '<b>2</b> < 3 &amp; <img src="logo.png"/> (a\\b)',
        "Zoë Łukasz Nguyễn Журнал ΔP ±2",
        " ".join(unit for units in UNIT_CATALOGUE.values() for unit in units),
    ],
    ids=["markup", "accents", "units"],
)
def test_note_is_printed_as_typed(reviewed, note):
    reviewed.save_response(reviewed.add_item("SD-1"), note=note)

    assert note in read_system_text(reviewed)


def test_summary_explains_the_sign_for_unprintable_characters(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), note="漏风")

    assert "characters that this report cannot print" in read_pages(reviewed)[1]


@pytest.mark.parametrize(("note", "expected_flag"), [("漏风", True), ("20 °C", False)])
def test_reply_tells_the_app_about_unprintable_characters(reviewed, note, expected_flag):
    reviewed.save_response(reviewed.add_item("SD-1"), note=note)

    assert reviewed.request_report()["has_unprintable_text"] is expected_flag


def test_every_font_is_embedded(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=1)

    pages = PdfReader(BytesIO(reviewed.download_report("pdf"))).pages

    fonts = [font for page in pages for font in page["/Resources"]["/Font"].values()]
    assert fonts
    assert all("/FontFile2" in font["/FontDescriptor"] for font in fonts)
