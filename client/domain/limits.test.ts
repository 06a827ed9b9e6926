import limitVectors from "@test/vectors/limits.json";

import * as limits from "./limits";

test("the limits match the vectors", () => {
  expect({ ...limits }).toEqual(limitVectors);
});
