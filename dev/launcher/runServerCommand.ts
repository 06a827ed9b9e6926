// `npm run server:exec -- COMMAND`: runs COMMAND in server/ with the development settings.
import { DEV_SETTINGS } from "./devSettings";
import { runCommand } from "./runCommand";
import { buildServerEnvironment } from "./serverCommands";

const [program, ...parameters] = process.argv.slice(2);
if (program === undefined) {
  console.error("Usage: npm run server:exec -- COMMAND");
  process.exit(2);
}
runCommand([program, ...parameters], buildServerEnvironment(DEV_SETTINGS));
