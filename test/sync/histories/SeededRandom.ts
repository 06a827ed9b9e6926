import { createHash } from "node:crypto";

/** The same seed gives the same sequence on every machine. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, and excluding, limit. */
  drawInteger(limit: number): number {
    const digest = createHash("sha256").update(`${this.seed}/${this.drawCount++}`).digest();
    return digest.readUInt32BE() % limit;
  }

  drawBoolean(percentTrue: number): boolean {
    return this.drawInteger(100) < percentTrue;
  }

  drawElement<Element>(elements: readonly Element[]): Element | undefined {
    return elements.length > 0 ? elements[this.drawInteger(elements.length)] : undefined;
  }

  drawWeighted<Element>(
    choices: readonly (readonly [weight: number, element: Element])[],
  ): Element {
    const elements = choices.flatMap(([weight, element]) => Array<Element>(weight).fill(element));
    return this.drawElement(elements)!;
  }
}
