import { randomBytes, randomUUID } from "node:crypto";

import type { Role, WorkType } from "@/domain/entities";
import type { components } from "@/lib/api/schema.generated";

import type { SeedServer } from "./SeedServer";
import { TestProject, type TestTemplate } from "./TestProject";
import { signInUser, type TestUser } from "./TestUser";

type StepDefinition = components["schemas"]["StepDefinition"];

/** input defaults to "number". Give a step_key only to a step that a calculation refers to. */
export type StepOptions = Partial<StepDefinition> & { label: string };

interface TemplateOptions {
  name?: string;
  work_type?: WorkType;
  steps?: StepOptions[];
}

interface ProjectOptions {
  name?: string;
  site?: string;
  work_type?: WorkType;
  assignees?: TestUser[];
}

export const AIRFLOW_STEP: StepOptions = {
  label: "Airflow",
  unit: "CFM",
  design_source: "per_equipment",
  tolerance_pct: 10,
  required: true,
};

/** Addresses are unique across organisations, and tests share a server. */
export function createEmailAddress(displayName: string): string {
  const [firstName] = displayName.toLowerCase().match(/[a-z]+/) ?? ["user"];
  return `${firstName}.${randomBytes(4).toString("hex")}@example.com`;
}

export class TestOrganisation {
  private constructor(
    private readonly server: SeedServer,
    readonly author: TestUser,
  ) {}

  static async create(server: SeedServer, name = "Northline Air Balance") {
    const authorName = "Dana Whitfield";
    const email = createEmailAddress(authorName);
    await server.createFirstAuthor({ org_name: name, email, display_name: authorName });
    return new TestOrganisation(server, await signInUser(server, email));
  }

  async createUser({
    role = "technician" as Role,
    display_name = "Sam Okafor",
  } = {}): Promise<TestUser> {
    const email = createEmailAddress(display_name);
    await this.author.api.POST("/team", { body: { email, display_name, role } });
    return signInUser(this.server, email);
  }

  async createTemplate({
    name = "Supply outlet",
    work_type = "tab",
    steps = [AIRFLOW_STEP],
  }: TemplateOptions = {}): Promise<TestTemplate> {
    const body = { name, work_type, steps: steps.map(buildStepDefinition) };
    const { data } = await this.author.api.POST("/templates", { body });
    return data!;
  }

  /** To keep a step's responses, pass the step_key that it has in template. */
  async saveTemplateVersion(template: TestTemplate, steps: StepOptions[]): Promise<TestTemplate> {
    const { data } = await this.author.api.POST("/templates/{template_id}/versions", {
      params: { path: { template_id: template.id } },
      body: {
        base_version_number: template.latest_version.number,
        name: template.name,
        work_type: template.work_type,
        steps: steps.map(buildStepDefinition),
      },
    });
    return data!;
  }

  async addStarterTemplate(slug: string): Promise<TestTemplate> {
    const { data } = await this.author.api.POST("/starter-templates", { body: { slugs: [slug] } });
    return data!.templates[0]!;
  }

  async createProject({
    name = "Harbor Point Offices",
    site = "410 Harbor Street",
    work_type = "tab",
    assignees = [],
  }: ProjectOptions = {}): Promise<TestProject> {
    const { data } = await this.author.api.POST("/projects", { body: { name, site, work_type } });
    const project = new TestProject(this.author, data!.id, name);
    if (assignees.length > 0) await project.assign(assignees);
    return project;
  }
}

function buildStepDefinition(options: StepOptions): StepDefinition {
  return { step_key: randomUUID(), input: "number", ...options };
}
