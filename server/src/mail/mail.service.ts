import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { AuthSettings } from '../settings/auth-settings.js';
import { renderHtml, renderText } from './render-mail.js';
import type { MailContent } from './templates.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Adds up to less than the resend interval, so an old code does not follow a new one. */
const RETRY_DELAYS_MS = [1000, 4000, 15_000, 30_000];

@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly logger = new Logger(MailService.name);
  private readonly transport: Transporter;
  private readonly deliveries = new Set<Promise<void>>();
  private readonly shutdown = new AbortController();

  constructor(private readonly settings: AuthSettings) {
    // Every mail that waits for a retry listens to this signal.
    setMaxListeners(0, this.shutdown.signal);
    this.transport = createTransport({
      url: settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Returns at once, so that no reply's timing or status depends on SMTP. */
  sendInBackground(address: string, content: MailContent): void {
    const delivery = this.deliver(address, content).finally(() =>
      this.deliveries.delete(delivery),
    );
    this.deliveries.add(delivery);
  }

  async onApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.deliveries);
    this.transport.close();
  }

  private async deliver(address: string, content: MailContent): Promise<void> {
    for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
      // Shutdown cuts the delay short, and that attempt is the last.
      const { signal } = this.shutdown;
      await sleep(delayMs, undefined, { signal }).catch(() => {});
      if (await this.attemptDelivery(address, content)) {
        return;
      }
      if (signal.aborted) {
        break;
      }
    }
    this.logger.error('A mail was dropped after its last delivery attempt');
  }

  private async attemptDelivery(
    address: string,
    content: MailContent,
  ): Promise<boolean> {
    try {
      await this.transport.sendMail({
        from: this.settings.mailFrom,
        to: { name: '', address },
        subject: content.subject,
        // RFC 3834: asks out-of-office responders not to reply.
        headers: { 'Auto-Submitted': 'auto-generated' },
        text: renderText(content),
        html: renderHtml(content),
      });
      return true;
    } catch (error) {
      // The SMTP server's own message can quote the address or the content.
      const code =
        error instanceof Error && 'code' in error ? error.code : 'unknown';
      this.logger.warn(`SMTP delivery failed with code ${code}`);
      return false;
    }
  }
}
