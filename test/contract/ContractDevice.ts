import { randomUUID } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import { computeResponseId } from "@/domain/responses";
import type { components, paths } from "@/lib/api/schema.generated";
import type { SeedServer } from "@test/support/seed/SeedServer";
import { getStep, type TestNode } from "@test/support/seed/TestProject";

type Schemas = components["schemas"];
type PushItem = Schemas["PushRequest"]["items"][number];

export const ENTERED_AT = "2026-03-02T15:04:05.678Z";

/** One signed-in device's calls about one project. A refusal is returned, not thrown. */
export class ContractDevice {
  readonly api: Client<paths>;
  private readonly device_id = randomUUID();
  private readonly headers: Record<string, string>;

  constructor(
    private readonly server: SeedServer,
    token: string,
    private readonly project_id: string,
  ) {
    this.headers = { Authorization: `Bearer ${token}` };
    this.api = createClient({ baseUrl: server.apiUrl, fetch: server.fetch, headers: this.headers });
  }

  buildResponseItem(node: TestNode, content: Partial<Schemas["ResponsePayload"]>): PushItem {
    const { id: step_id, step_key } = getStep(node.template, "Airflow");
    const payload = { node_id: node.id, step_key, step_id, base_rev: null, entered_at: ENTERED_AT };
    const fields = this.buildItemFields(computeResponseId(node.id, step_key));
    return { ...fields, entity: "response", payload: { ...payload, ...content } };
  }

  buildNodeItem(node: TestNode, payload: Schemas["NodeUpsertItem"]["payload"]): PushItem {
    return { ...this.buildItemFields(node.id), entity: "node", payload };
  }

  buildSubmitItem(template_version_ids: string[], review_round = 0): PushItem {
    const payload = { review_round, template_version_ids };
    return { ...this.buildItemFields(this.project_id), entity: "submit", payload };
  }

  sendPush(items: PushItem[]) {
    return this.api.POST("/sync/push", { body: { device_id: this.device_id, items } });
  }

  async pushItem(item: PushItem) {
    return (await this.sendPush([item])).data!.results[0];
  }

  fetchBundle() {
    const params = { path: { project_id: this.project_id }, query: { device_id: this.device_id } };
    return this.api.GET("/projects/{project_id}/bundle", { params });
  }

  fetchChanges(since: string) {
    const params = { query: { project_id: this.project_id, since } };
    return this.api.GET("/sync/pull", { params });
  }

  releaseDownload() {
    const params = { path: { project_id: this.project_id, device_id: this.device_id } };
    return this.api.DELETE("/projects/{project_id}/downloads/{device_id}", { params });
  }

  pushPhoto(photoId: string, content: Uint8Array) {
    const body = new FormData();
    body.append("id", photoId);
    body.append("device_id", this.device_id);
    body.append("file", new Blob([new Uint8Array(content)]), "photo.jpg");
    const options = { method: "POST", headers: this.headers, body };
    return this.server.fetch(`${this.server.apiUrl}/photos`, options);
  }

  downloadPhoto(photoId: string) {
    const url = `${this.server.apiUrl}/photos/${photoId}?size=thumbnail`;
    return this.server.fetch(url, { headers: this.headers });
  }

  private buildItemFields(entity_id: string) {
    return { id: randomUUID(), project_id: this.project_id, entity_id, op: "upsert" } as const;
  }
}
