import type { Account } from "@/domain/entities";

export type FirstAuthor = Pick<Account, "org_name" | "email" | "display_name">;

/** What seeding needs from the real server and from the fake. */
export interface SeedServer {
  apiUrl: string;
  fetch: typeof fetch;
  mailbox: { waitForSignInCode(email: string): Promise<string> };
  createFirstAuthor(author: FirstAuthor): Promise<void>;
}
