import type { Step } from "./entities";

export type Quantity =
  | "airflow"
  | "water_flow"
  | "pressure"
  | "temperature"
  | "speed"
  | "power"
  | "area"
  | "electrical"
  | "other";

interface UnitGroup {
  quantity: Quantity;
  units: readonly string[];
}

/** In the order that a unit picker shows. Any other unit is free text. */
export const UNIT_CATALOGUE: readonly UnitGroup[] = [
  { quantity: "airflow", units: ["CFM", "L/s", "m³/h", "m³/s"] },
  { quantity: "water_flow", units: ["GPM"] },
  {
    quantity: "pressure",
    units: ["in. w.g.", "ft w.g.", "psi", "inHg", "Pa", "kPa", "bar", "mm H₂O"],
  },
  { quantity: "temperature", units: ["°F", "°C"] },
  { quantity: "speed", units: ["FPM", "RPM", "m/s"] },
  { quantity: "power", units: ["hp", "Btu/h", "MBH", "ton", "therm", "W", "kW", "kWh"] },
  { quantity: "area", units: ["ft²", "m²"] },
  { quantity: "electrical", units: ["V", "A", "Hz"] },
  { quantity: "other", units: ["%", "%RH", "ppm", "dB", "fc", "lux"] },
];

const SUMMABLE_QUANTITIES: readonly Quantity[] = ["airflow", "water_flow", "power", "area"];

function normaliseUnit(unit: string): string {
  return unit.toLowerCase().replace(/[ .]/g, "");
}

const QUANTITY_BY_UNIT = new Map(
  UNIT_CATALOGUE.flatMap(({ quantity, units }) =>
    units.map((unit) => [normaliseUnit(unit), quantity] as const),
  ),
);

/** Ignores case, spaces and full stops, so "in wg" is "in. w.g.". Null for a free-text unit. */
export function getQuantity(unit: string): Quantity | null {
  return QUANTITY_BY_UNIT.get(normaliseUnit(unit)) ?? null;
}

export function allowsNegative(unit: string): boolean {
  return getQuantity(unit) === "pressure";
}

/** A calculated result may be negative in any unit, and so may its design value. */
export function allowsNegativeInStep({ input, unit }: Pick<Step, "input" | "unit">): boolean {
  return input === "calculated" || allowsNegative(unit);
}

/** A free-text unit is summable, because its quantity is unknown. */
export function isSummable(unit: string): boolean {
  const quantity = getQuantity(unit);
  return quantity === null || SUMMABLE_QUANTITIES.includes(quantity);
}
