import type { SeededRandom } from "./SeededRandom";
import type { TreeModel } from "./TreeModel";

type Fault = "none" | "lost request" | "late request" | "lost reply" | "duplicate" | "slow reply";

const FAULT_WEIGHTS: [number, Fault][] = [
  [60, "none"],
  [4, "lost request"],
  [4, "late request"],
  [10, "lost reply"],
  [6, "duplicate"],
  [16, "slow reply"],
];

interface NetworkOptions {
  random: SeededRandom;
  treeModel: TreeModel;
  log(event: string): void;
  /** Runs between the server's answer and its arrival on the device. */
  runConcurrentActions(): Promise<void>;
}

/** The network between the devices and the real server. */
export class FaultyNetwork {
  isReliable = true;
  readonly serverErrors: string[] = [];
  private readonly lateRequests: Request[] = [];

  constructor(private readonly options: NetworkOptions) {}

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input as RequestInfo, init);
    const fault = this.isReliable ? "none" : this.options.random.drawWeighted(FAULT_WEIGHTS);
    const { pathname } = new URL(request.url);
    if (fault !== "none") this.options.log(`${fault}: ${request.method} ${pathname}`);
    const isPush = pathname === "/sync/push";

    if (isPush && (fault === "late request" || fault === "duplicate")) {
      this.lateRequests.push(request.clone() as Request);
    }
    if (fault === "lost request" || fault === "late request") throw new TypeError(fault);
    const reply = await this.deliverRequest(request);
    if (fault === "lost reply") throw new TypeError(fault);
    if (fault === "slow reply") await this.options.runConcurrentActions();
    return reply;
  };

  /** Delivers a push whose sender no longer waits for it. */
  async deliverLateRequest(): Promise<void> {
    const request = this.lateRequests.shift();
    if (request) await this.deliverRequest(request);
  }

  private async deliverRequest(request: Request): Promise<Response> {
    const { url, method, headers } = request;
    const body = method === "POST" ? await request.arrayBuffer() : undefined;
    const response = await fetch(url, { method, headers, body });
    const text = await response.text();
    if (response.ok && url.endsWith("/sync/push")) {
      const push = JSON.parse(new TextDecoder().decode(body));
      const reply = JSON.parse(text);
      this.options.treeModel.recordPush(push, reply);
      this.options.log(`push ${JSON.stringify(push.items)} -> ${JSON.stringify(reply.results)}`);
    }
    if (response.status >= 500) this.serverErrors.push(`${method} ${url}: ${text}`);
    return new Response(text || null, { status: response.status });
  }
}
