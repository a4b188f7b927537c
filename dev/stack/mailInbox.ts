import { getBinaryPath } from './paths';
import { startService, type ManagedProcess } from './processes';

export function startMailInbox(
  host: string,
  smtpPort: number,
  webPort: number,
): Promise<ManagedProcess> {
  return startService(
    [
      getBinaryPath('maildev'),
      `--ip=${host}`,
      `--smtp=${smtpPort}`,
      `--web-ip=${host}`,
      `--web=${webPort}`,
      '--hide-extensions=STARTTLS',
    ],
    `http://${host}:${webPort}/api/healthz`,
  );
}
