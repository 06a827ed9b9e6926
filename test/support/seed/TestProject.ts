import { randomUUID } from "node:crypto";

import { EMPTY_RESPONSE_CONTENT, type NodeKind, type ResponseContent } from "@/domain/entities";
import { computeResponseId } from "@/domain/responses";
import type { components } from "@/lib/api/schema.generated";
import type { PushItem } from "@/lib/sync/syncRequests";

import type { TestUser } from "./TestUser";

export type TestTemplate = components["schemas"]["TemplateReply"];

export interface TestNode {
  id: string;
  kind: NodeKind;
  name: string;
  template?: TestTemplate;
}

interface NodeOptions {
  name: string;
  parent?: TestNode;
  /** Defaults to the kind below the parent's: system, then equipment, then point. */
  kind?: NodeKind;
  tag?: string;
  template?: TestTemplate;
  /** Keyed by step label. */
  designValues?: Record<string, number>;
}

interface ResponseOptions extends Partial<ResponseContent> {
  node: TestNode;
  stepLabel: string;
}

interface ItemOptions {
  entity: "node" | "response" | "submit";
  entity_id: string;
  op?: "upsert" | "delete";
  payload: Record<string, unknown>;
}

const MAX_PUSH_ITEM_COUNT = 500;

/** Seeds a project through the API. Each method throws unless the server accepts every item. */
export class TestProject {
  private readonly deviceId = randomUUID();
  private readonly revisionsByEntityId = new Map<string, number>();
  private nodeCount = 0;

  constructor(
    private readonly author: TestUser,
    readonly id: string,
    readonly name: string,
  ) {}

  /** Replaces the project's assignees. */
  async assign(users: TestUser[]): Promise<void> {
    await this.author.api.PUT("/projects/{project_id}/assignments", {
      params: { path: { project_id: this.id } },
      body: { user_ids: users.map((user) => user.id) },
    });
  }

  /** Moves the project to the latest version of template. */
  async updateTemplate(template: TestTemplate): Promise<void> {
    await this.author.api.POST("/templates/{template_id}/project-updates", {
      params: { path: { template_id: template.id } },
      body: { version_id: template.latest_version.id, project_ids: [this.id] },
    });
  }

  async addNode(options: NodeOptions): Promise<TestNode> {
    const [node] = await this.addNodes([options]);
    return node!;
  }

  async addNodes(optionsList: NodeOptions[]): Promise<TestNode[]> {
    const nodes = optionsList.map((options) => ({
      ...options,
      id: randomUUID(),
      kind: options.kind ?? getChildKind(options.parent),
    }));
    const items = nodes.map((node) => buildAddItem(node, this.nodeCount++));
    await this.push(this.author, items);
    return nodes;
  }

  async deleteNode(node: TestNode): Promise<void> {
    await this.push(this.author, [
      { entity: "node", entity_id: node.id, op: "delete", payload: {} },
    ]);
  }

  /** Replaces the whole response. Throws a conflict if a device has changed it. */
  saveResponse(
    user: TestUser,
    node: TestNode,
    stepLabel: string,
    content: Partial<ResponseContent>,
  ) {
    return this.saveResponses(user, [{ node, stepLabel, ...content }]);
  }

  async saveResponses(user: TestUser, responses: ResponseOptions[]): Promise<void> {
    await this.push(
      user,
      responses.map((response) => this.buildResponseItem(response)),
    );
  }

  async submit(user: TestUser): Promise<void> {
    const { project, template_versions } = await this.getRecords();
    const payload = {
      review_round: project.review_round,
      template_version_ids: template_versions.map((version) => version.id),
    };
    await this.push(user, [{ entity: "submit", entity_id: this.id, payload }]);
  }

  /** Resolves to what the server holds: the first page of the project's bundle. */
  async getRecords() {
    const { data } = await this.author.api.GET("/projects/{project_id}/bundle", {
      params: { path: { project_id: this.id }, query: { device_id: this.deviceId } },
    });
    return data!;
  }

  private buildResponseItem({ node, stepLabel, ...content }: ResponseOptions): ItemOptions {
    const step = getStep(node.template, stepLabel);
    const responseId = computeResponseId(node.id, step.step_key);
    return {
      entity: "response",
      entity_id: responseId,
      payload: {
        ...EMPTY_RESPONSE_CONTENT,
        ...content,
        node_id: node.id,
        step_key: step.step_key,
        step_id: step.id,
        entry_method: "typed",
        entered_at: new Date().toISOString(),
        base_rev: this.revisionsByEntityId.get(responseId) ?? null,
      },
    };
  }

  private async push(user: TestUser, itemOptions: ItemOptions[]): Promise<void> {
    for (let start = 0; start < itemOptions.length; start += MAX_PUSH_ITEM_COUNT) {
      const items = itemOptions
        .slice(start, start + MAX_PUSH_ITEM_COUNT)
        .map((item) => ({ id: randomUUID(), project_id: this.id, op: "upsert" as const, ...item }));
      const { data } = await user.api.POST("/sync/push", {
        body: { device_id: this.deviceId, items: items as PushItem[] },
      });
      data!.results.forEach((result, index) => {
        if (result.status !== "ok") throw new Error(`push refused: ${JSON.stringify(result)}`);
        if (result.server_rev)
          this.revisionsByEntityId.set(items[index]!.entity_id, result.server_rev);
      });
    }
  }
}

export function getStep(template: TestTemplate | undefined, label: string) {
  const step = template?.latest_version.steps.find((candidate) => candidate.label === label);
  if (!step) throw new Error(`template "${template?.name}" has no step labelled "${label}"`);
  return step;
}

function getChildKind(parent: TestNode | undefined): NodeKind {
  if (!parent) return "system";
  return parent.kind === "system" ? "equipment" : "point";
}

function buildAddItem(node: NodeOptions & TestNode, sort: number): ItemOptions {
  const designValues = Object.entries(node.designValues ?? {}).map(([label, value]) => [
    getStep(node.template, label).step_key,
    value,
  ]);
  return {
    entity: "node",
    entity_id: node.id,
    payload: {
      action: "add",
      parent_id: node.parent?.id ?? null,
      kind: node.kind,
      name: node.name,
      tag: node.tag ?? "",
      sort,
      template_id: node.template?.id ?? null,
      template_version_id: node.template?.latest_version.id ?? null,
      design_values: Object.fromEntries(designValues),
    },
  };
}
