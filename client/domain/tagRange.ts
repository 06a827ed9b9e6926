import { formatInteger } from "./countFormat";
import { MAX_NODES_PER_PROJECT } from "./limits";

type TagRange = { isValid: true; tags: string[] } | { isValid: false; message: string };

/** Keeps the digit runs, at the odd indexes of the result. */
const DIGIT_RUN_PATTERN = /(\d+)/;

/** Expands "VAV-1-01" and "VAV-1-40" to 40 tags. The two must differ in exactly one number. */
export function expandTagRange(firstTag: string, lastTag: string): TagRange {
  if (lastTag === "" || lastTag === firstTag) return { isValid: true, tags: [firstTag] };

  const firstParts = firstTag.split(DIGIT_RUN_PATTERN);
  const lastParts = lastTag.split(DIGIT_RUN_PATTERN);
  const differingIndexes = firstParts.flatMap((part, index) =>
    part.toLowerCase() === lastParts[index]?.toLowerCase() ? [] : [index],
  );
  const [numberIndex = 0, ...otherIndexes] = differingIndexes;
  if (firstParts.length !== lastParts.length || numberIndex % 2 === 0 || otherIndexes.length > 0) {
    return {
      isValid: false,
      message: "The two tags must differ in one number, like VAV-1-01 and VAV-1-40.",
    };
  }

  const firstDigits = firstParts[numberIndex] ?? "";
  const firstNumber = Number(firstDigits);
  const lastNumber = Number(lastParts[numberIndex]);
  const tagCount = lastNumber - firstNumber + 1;
  if (tagCount < 1) return { isValid: false, message: "The last tag must have the higher number." };
  if (tagCount > MAX_NODES_PER_PROJECT || !Number.isSafeInteger(lastNumber)) {
    return {
      isValid: false,
      message: `A range can have up to ${formatInteger(MAX_NODES_PER_PROJECT)} tags.`,
    };
  }

  const prefix = firstParts.slice(0, numberIndex).join("");
  const suffix = firstParts.slice(numberIndex + 1).join("");
  const tags = Array.from(
    { length: tagCount },
    (_, offset) => prefix + String(firstNumber + offset).padStart(firstDigits.length, "0") + suffix,
  );
  return { isValid: true, tags };
}
