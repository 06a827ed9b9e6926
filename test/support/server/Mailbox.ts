import { waitUntil } from "../waitUntil";

interface MailMessage {
  id: string;
  subject: string;
  text: string;
  to: { address: string }[];
}

const SIGN_IN_CODE = /\b\d{6}\b/;

/** Reads the mail that the server sent to MailDev. */
export class Mailbox {
  constructor(readonly url: string) {}

  async listMessages(email: string): Promise<MailMessage[]> {
    const messages: MailMessage[] = await (await fetch(`${this.url}/email`)).json();
    return messages.filter(({ to }) => to.some(({ address }) => address === email));
  }

  /** Deletes the message, so that the next call waits for a new code. */
  async waitForSignInCode(email: string): Promise<string> {
    return waitUntil(`a sign-in code for ${email}`, async () => {
      const messages = await this.listMessages(email);
      const message = messages.find(({ text }) => SIGN_IN_CODE.test(text));
      if (!message) return undefined;
      await fetch(`${this.url}/email/${message.id}`, { method: "DELETE" });
      return message.text.match(SIGN_IN_CODE)?.[0];
    });
  }
}
