import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildStep } from "@test/support/builders/entityBuilders";
import { renderSheet } from "@test/support/screens/renderSheet";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

const mockCommittedIds = new Set();

function mockProfileComponent(Component, getId) {
  const { Profiler } = jest.requireActual("react");
  return function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={(id) => mockCommittedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

jest.mock("./grid/GridRow", () => ({
  GridRow: mockProfileComponent(
    jest.requireActual("./grid/GridRow").GridRow,
    ({ row }) => row.label,
  ),
}));
jest.mock("./grid/GridHeader", () => ({
  GridHeader: mockProfileComponent(
    jest.requireActual("./grid/GridHeader").GridHeader,
    () => "header",
  ),
}));
jest.mock("./grid/GridTotals", () => ({
  GridTotals: mockProfileComponent(
    jest.requireActual("./grid/GridTotals").GridTotals,
    () => "totals",
  ),
}));

const WIDE_TEMPLATE_STEPS = Array.from({ length: 200 }, (_, index) =>
  buildStep({ id: `step-${index}`, step_key: `key-${index}`, label: `Point ${index + 1}` }),
);

test("a keystroke re-renders only its row and the totals", async () => {
  await renderSheet({ cells: Array(50).fill(500) });
  await pressButton("SD-3, Airflow measured: 500");
  await typeInInput("SD-3, Airflow measured");
  mockCommittedIds.clear();

  await act(async () => fireEvent.changeText(screen.getByLabelText("SD-3, Airflow measured"), "4"));
  await screen.findByLabelText("SD-3, Airflow measured: 4");

  expect(mockCommittedIds).toEqual(new Set(["SD-3", "totals"]));
});

test("Next re-renders only the row that it leaves and the row that it enters", async () => {
  await renderSheet({ cells: Array(50).fill(500) });
  await pressButton("SD-3, Airflow measured: 500");
  mockCommittedIds.clear();

  await pressButton("Next row");

  expect([...mockCommittedIds].filter((id) => id.startsWith("SD-"))).toEqual(["SD-3", "SD-4"]);
});

test("a sheet of 1,000 rows mounts about a screenful", async () => {
  await renderSheet({ cells: Array(1000).fill(500) });

  expect(screen.getAllByLabelText(/^Open SD-/).length).toBeLessThan(30);
});

test("a template of 200 steps mounts only the columns near the viewport", async () => {
  await renderSheet({ cells: [null], steps: WIDE_TEMPLATE_STEPS });

  expect(screen.getAllByLabelText(/^SD-1, Point/).length).toBeLessThan(10);
});

test("scrolling sideways mounts the columns that come into view", async () => {
  await renderSheet({ cells: [null], steps: WIDE_TEMPLATE_STEPS });

  const nativeEvent = { contentOffset: { x: 1_000_000, y: 0 } };
  fireEvent.scroll(screen.getByTestId("sheet-columns"), { nativeEvent });

  expect(screen.getByLabelText("SD-1, Point 200 measured: empty")).toBeOnTheScreen();
});
