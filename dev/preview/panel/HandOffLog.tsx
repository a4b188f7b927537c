import type { ReactElement } from 'react';
import type { StandIns } from '../../stand-ins/createStandIns';

/** What the app would have handed to the system or to another app. */
export function HandOffLog({ standIns }: { standIns: StandIns }): ReactElement {
  const { links, share, notifications } = standIns;
  const entries = [
    ...links.openedUrls.map(url => <p>Opened {url}</p>),
    ...Array.from({ length: links.appSettingsOpenCount }, () => (
      <p>Opened the system settings</p>
    )),
    ...share.sharedTexts.map(text => (
      <details>
        <summary>Shared text</summary>
        {text.split('\n').map((line, index) => (
          <p key={index} dir="auto">
            {line}
          </p>
        ))}
      </details>
    )),
    ...share.sharedFiles.map(({ name, mimeType, base64 }) => (
      <a download={name} href={`data:${mimeType};base64,${base64}`}>
        Shared {name}
      </a>
    )),
    ...[...notifications.displayed, ...notifications.pending].map(entry => (
      <button onClick={() => notifications.tap(entry.churchId)}>
        {entry.title}: {entry.body}
        {'fireAt' in entry && ` (${(entry.fireAt as Date).toLocaleString()})`}
      </button>
    )),
  ];

  return (
    <section>
      <h2>Hand-offs</h2>
      {entries.length === 0 && (
        <p>Links, shares and notifications appear here.</p>
      )}
      {entries.map((entry, index) => (
        <div key={index}>{entry}</div>
      ))}
    </section>
  );
}
