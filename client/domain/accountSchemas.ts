import { z } from "zod";

import { createTextSchema } from "./textSchemas";

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter an e-mail address.")
  .pipe(z.email("Enter an address like sam@example.com."));

export const memberSchema = z.object({
  display_name: createTextSchema().min(1, "Enter a name."),
  role: z.enum(["author", "technician"]),
});

export const invitationSchema = memberSchema.extend({ email: emailSchema });

/** Keeps the digits of typed or pasted text, such as "481 726" or a whole line of the e-mail. */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
