import { randomUUID } from "node:crypto";

import type { StepOptions, TestOrganisation } from "@test/support/seed/TestOrganisation";
import type { TestProject, TestTemplate } from "@test/support/seed/TestProject";
import type { TestUser } from "@test/support/seed/TestUser";
import type { TestServer } from "@test/support/server/TestServer";

import { FaultyNetwork } from "./FaultyNetwork";
import { HistoryDevice } from "./HistoryDevice";
import { SeededRandom } from "./SeededRandom";
import { fetchServerRecords } from "./serverRecords";
import { TreeModel } from "./TreeModel";
import { ValueLedger } from "./ValueLedger";

export interface HistoryEnvironment {
  server: TestServer;
  organisation: TestOrganisation;
  technicians: [TestUser, TestUser];
}

export type HistoryAction = (history: History, device: HistoryDevice) => Promise<unknown>;

const MAX_CONCURRENT_ACTION_COUNT = 4;
const MAX_NESTING_DEPTH = 2;

/** Not required, so that Submit is accepted. */
export function buildNumberStep(label: string): StepOptions {
  return { label, step_key: randomUUID(), design_source: "per_equipment", tolerance_pct: 10 };
}

/** One project with its devices, the models that judge them, and a log of what happened. */
export class History {
  readonly random: SeededRandom;
  readonly ledger = new ValueLedger();
  readonly network: FaultyNetwork;
  readonly devices: HistoryDevice[];
  readonly events: string[] = [];
  private nestingDepth = 0;

  private constructor(
    seed: number,
    private readonly weightedActions: [number, HistoryAction][],
    readonly environment: HistoryEnvironment,
    readonly project: TestProject,
    /** The project starts with the first. The second is attached only by a tree edit. */
    readonly templates: TestTemplate[],
    readonly treeModel: TreeModel,
  ) {
    this.random = new SeededRandom(seed);
    this.network = new FaultyNetwork({
      random: this.random,
      treeModel,
      log: (event) => this.log(event),
      runConcurrentActions: () => this.runConcurrentActions(),
    });
    const { technicians, organisation } = environment;
    this.devices = [
      this.createDevice("first technician's phone", technicians[0]),
      this.createDevice("first technician's tablet", technicians[0]),
      this.createDevice("second technician's phone", technicians[1]),
      this.createDevice("author's phone", organisation.author),
      this.createDevice("author's tablet", organisation.author),
    ];
  }

  static async create(
    seed: number,
    weightedActions: [number, HistoryAction][],
    environment: HistoryEnvironment,
  ): Promise<History> {
    const { organisation, technicians } = environment;
    const steps = [buildNumberStep("Airflow"), buildNumberStep("Velocity")];
    const template = await organisation.createTemplate({ steps });
    const spareTemplate = await organisation.createTemplate({ steps: [buildNumberStep("Speed")] });
    const project = await organisation.createProject({ assignees: technicians });
    const [parent] = await project.addNodes([{ name: "AHU-1" }, { name: "AHU-2" }]);
    await project.addNodes(["SD-1", "SD-2"].map((name) => ({ name, parent, template })));
    const treeModel = new TreeModel((await fetchServerRecords(organisation.author, project)).nodes);
    const templates = [template, spareTemplate];
    return new History(seed, weightedActions, environment, project, templates, treeModel);
  }

  createDevice(name: string, user: TestUser): HistoryDevice {
    const connection = { apiUrl: this.environment.server.apiUrl, fetch: this.network.fetch };
    return new HistoryDevice(name, user, this.project.id, connection);
  }

  log(event: string): void {
    this.events.push("  ".repeat(this.nestingDepth) + event);
  }

  async runActions(actionCount: number): Promise<void> {
    for (let index = 0; index < actionCount; index++) {
      const device = this.random.drawElement(this.devices.filter(({ isCrashing }) => !isCrashing));
      const action = this.random.drawWeighted(this.weightedActions);
      this.log(`${device!.name}: ${action.name}`);
      await action(this, device!);
    }
  }

  private async runConcurrentActions(): Promise<void> {
    if (this.nestingDepth === MAX_NESTING_DEPTH) return;
    this.nestingDepth += 1;
    await this.runActions(1 + this.random.drawInteger(MAX_CONCURRENT_ACTION_COUNT));
    this.nestingDepth -= 1;
  }
}
