const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

/** Outermost first. A layer imports only from the layers after it. */
const LAYERS = [
  ["client/navigation"],
  ["client/screens"],
  ["client/hooks"],
  ["client/store"],
  ["client/lib/sync"],
  ["client/lib/database", "client/lib/api", "client/lib/device"],
  ["client/domain"],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((outerDirectory) => ({
      target: directories,
      from: outerDirectory,
      // Screens and hooks need the route parameter types.
      except: outerDirectory === "client/navigation" ? ["./routes.ts"] : [],
    })),
);

const zones = [
  ...layerZones,
  {
    target: "client/components",
    from: ["client/navigation", "client/screens", "client/hooks", "client/store", "client/lib"],
    message: "Components receive data through props.",
  },
  { target: ["client/store", "client/lib", "client/domain"], from: "client/components" },
  { target: "client", from: ["dev", "test", "bench", "scripts"] },
];

const HERMES_MESSAGE = "Hermes does not implement this, although it type-checks.";
const ITERATOR_SOURCE = "callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/";
const ITERATOR_HELPER =
  "callee.property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/";

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".data",
    "android",
    "ios",
    "server",
    "test-results",
    "**/*.generated.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/internal-regex": "^@(test|assets)?/",
    },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          named: { import: true, types: "types-last" },
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The type checker covers these, and each parses every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["client/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Iterator", property: "from", message: HERMES_MESSAGE },
        { object: "Alert", property: "alert", message: "Use the kit's confirmation dialog." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `CallExpression[${ITERATOR_SOURCE}][${ITERATOR_HELPER}][callee.object.callee.object.name!="Object"]`,
          message: `Iterator helper: ${HERMES_MESSAGE} Spread the iterator into an array first.`,
        },
      ],
    },
  },
  {
    files: ["client/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  {
    // Playwright fixtures call a parameter named "use" and destructure an empty pattern.
    files: ["test/e2e/**", "test/screenshots/**", "test/support/playwright/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
