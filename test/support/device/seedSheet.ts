import type { ResponseContent, Role, Step } from "@/domain/entities";

import {
  AIRFLOW,
  buildServerResponse,
  buildVersion,
  openSeededDatabase,
  type SeededDatabase,
} from "./seededDatabase";
import { buildNode } from "../builders/entityBuilders";

export const SYSTEM_ID = "ahu";

export interface SheetOptions {
  /** The airflow of each outlet: a reading, null for no response, or a response's content. */
  cells: (number | null | Partial<ResponseContent>)[];
  steps?: Step[];
  role?: Role;
  /** Runs after seeding, for states that only the sync queue can have. */
  prepare?(seeded: SeededDatabase): Promise<unknown>;
}

/** The id and the label of an outlet. */
export function getOutletId(rowIndex: number): string {
  return `SD-${rowIndex + 1}`;
}

/** Seeds a device with one system of outlets, each designed for 500 CFM. */
export async function seedSheet({
  cells,
  steps = [AIRFLOW],
  role = "technician",
  prepare,
}: SheetOptions) {
  const outlet = { parent_id: SYSTEM_ID, template_id: "sheet", design_values: { airflow: 500 } };
  const seeded = await openSeededDatabase([buildNode({ id: SYSTEM_ID, kind: "system" })]);
  await seeded.receiveRecords({
    versions: [buildVersion(1, steps, outlet.template_id)],
    nodes: cells.map((_, sort) => buildNode({ ...outlet, id: getOutletId(sort), sort })),
    responses: cells.flatMap((cell, rowIndex) => {
      if (cell === null) return [];
      const content = typeof cell === "number" ? { value_num: cell } : cell;
      return [buildServerResponse(getOutletId(rowIndex), 1, content)];
    }),
  });
  await prepare?.(seeded);
  await seeded.database.close();
  seeded.adapters.connectivity.setOnline(false);

  const account = {
    id: seeded.database.userId,
    email: "sam@example.com",
    display_name: "Sam Okafor",
    role,
    org_id: "organisation",
    org_name: "Northline Air Balance",
  };
  return { adapters: seeded.adapters, session: { token: "token", account } };
}

/** For the `prepare` option: leaves the outlet with an unsynced 450 that is in conflict. */
export async function createConflict(seeded: SeededDatabase, rowIndex: number): Promise<void> {
  await seeded.saveResponse(getOutletId(rowIndex), { value_num: 450 });
  await seeded.setItemState(0, "conflict");
}
