import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it receives. */
export class Mailbox {
  readonly mails: ReceivedMail[] = [];
  private server?: SMTPServer;
  private port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Listens on a free port, or on the earlier one after `stop`. */
  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, callback) => {
        simpleParser(stream).then(({ subject = '', text = '' }) => {
          this.mails.push({
            to: session.envelope.rcptTo[0].address,
            subject,
            text,
          });
          callback();
        }, callback);
      },
    });
    const socketServer = this.server.listen(this.port, '127.0.0.1');
    await once(socketServer, 'listening');
    this.port = (socketServer.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    await new Promise<void>(resolve => this.server?.close(resolve));
  }

  /** Waits for the oldest unread mail to `address` and removes it. */
  takeMail(address: string): Promise<ReceivedMail> {
    return vi.waitUntil(
      () => {
        const index = this.mails.findIndex(mail => mail.to === address);
        return index >= 0 && this.mails.splice(index, 1)[0];
      },
      { timeout: 30_000, interval: 10 },
    );
  }

  async takeCode(address: string): Promise<string> {
    const { text } = await this.takeMail(address);
    return /\b\d{6}\b/.exec(text)?.[0] ?? '';
  }
}
