import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../sample-data/testLogins';

export function TestLogins(): ReactElement {
  const inboxUrl = `http://${window.location.hostname}:${
    import.meta.env.VITE_MAIL_PORT
  }`;
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ email, description }) => (
        <div key={email}>
          {email}
          <p>{description}</p>
        </div>
      ))}
      <a href={inboxUrl} target="_blank" rel="noreferrer">
        Read sign-in codes in the mail inbox
      </a>
    </section>
  );
}
