// Writes the server's OpenAPI document and the app's types. With --check, fails if either is stale.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";

const DOCUMENT_PATH = "server/openapi.json";
const TYPES_PATH = "client/lib/api/schema.generated.ts";

// The application factory requires these settings, but `flask spec` opens no connection.
const UNUSED_SETTINGS = {
  PLENUM_SECRET_KEY: "unused".repeat(6),
  PLENUM_DATABASE_URL: "postgresql:///unused",
  PLENUM_REDIS_URL: "redis://localhost",
  PLENUM_STORAGE_DIRECTORY: tmpdir(),
  PLENUM_SMTP_HOST: "localhost",
  PLENUM_MAIL_SENDER: "unused@example.com",
};

function generateDocument(): string {
  return execFileSync("poetry", ["run", "flask", "--app", "plenum.app", "spec", "--indent", "2"], {
    cwd: "server",
    env: { ...process.env, ...UNUSED_SETTINGS },
    encoding: "utf8",
  });
}

function generateTypes(document: string): string {
  return execFileSync("npx", ["openapi-typescript", "--default-non-nullable=false"], {
    input: document,
    encoding: "utf8",
  });
}

const document = generateDocument();
const contentsByPath = { [DOCUMENT_PATH]: document, [TYPES_PATH]: generateTypes(document) };

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes("--check")) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, "utf8") !== contents) {
    console.error(`${path} is stale; run "npm run generate:api"`);
    process.exitCode = 1;
  }
}
