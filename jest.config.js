const expoPreset = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

const roots = ["<rootDir>/client", "<rootDir>/test"];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    roots,
    moduleNameMapper,
    testEnvironment: "node",
  };
}

function createPhoneProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios";
  // supportsReactCompiler makes tests render the same memoised components as the phone build.
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/client/**/*.test.tsx", "<rootDir>/test/support/**/*.test.tsx"],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    roots,
    moduleNameMapper,
    transform: { [SOURCE_PATTERN]: ["babel-jest", { caller }] },
    // Redux Toolkit and its dependencies resolve to ES modules under the react-native condition.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@reduxjs|@sentry|@shopify|immer|react-redux|uuid|"),
    ),
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/mockNativeLibraries.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject("node", [
      "<rootDir>/client/**/*.test.ts",
      "<rootDir>/test/{fakes,support}/**/*.test.ts",
    ]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
    createNodeProject("contract", ["<rootDir>/test/contract/**/*.test.ts"]),
    createNodeProject("sync", ["<rootDir>/test/sync/**/*.test.ts"]),
  ],
};
