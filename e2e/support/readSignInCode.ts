import { setTimeout as sleep } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;
const CODE_PATTERN = /\b\d{6}\b/;

interface CapturedMail {
  id: string;
  to: { address: string }[];
  text?: string;
}

/** Waits for a code sent to `email`, and deletes its mail so that it is read once. */
export async function readSignInCode(
  inboxUrl: string,
  email: string,
): Promise<string> {
  const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${inboxUrl}/api/email`);
    for (const mail of (await response.json()) as CapturedMail[]) {
      const code = mail.text?.match(CODE_PATTERN)?.[0];
      if (code && mail.to.some(({ address }) => address === email)) {
        await fetch(`${inboxUrl}/api/email/${mail.id}`, { method: 'DELETE' });
        return code;
      }
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No code reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}
