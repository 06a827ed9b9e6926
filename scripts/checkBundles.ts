// Exports the iOS and Android release bundles, and fails if either includes a development file.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
/** The last two alternatives match the modules that Metro and Sentry generate. */
const RELEASE_SOURCE = /^\/?(client|assets|node_modules)\/|^\0|^__\w+__$/;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no Arm build for Linux, and minifying does not affect the check.
  const options = [...platformOptions, "--source-maps", "--no-bytecode", "--no-minify"];
  execFileSync("npx", ["expo", "export", ...options, "--output-dir", OUTPUT_DIRECTORY], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://plenum.example.com" },
    stdio: "inherit",
  });
}

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

exportBundles();

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  const unexpectedSources = sources.filter((source) => !RELEASE_SOURCE.test(source));
  if (sources.length === 0) throw new Error(`the ${platform} bundle has no source map`);
  if (unexpectedSources.length > 0) {
    throw new Error(`the ${platform} bundle includes ${unexpectedSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
