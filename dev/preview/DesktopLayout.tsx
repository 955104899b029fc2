import type { ReactElement } from 'react';
import { TEST_LOGIN_EMAILS } from './testLogins';

/** Shows the app beside the dev inbox. The iframe gives the app a window of a phone's size. */
export function DesktopLayout({ apiUrl }: { apiUrl: string }): ReactElement {
  return (
    <main className="desktop-layout">
      <iframe
        className="phone-frame"
        title="Fivestack"
        src={window.location.href}
        allow="clipboard-read; clipboard-write"
      />
      <aside>
        <h2>Test logins</h2>
        <p>Sign in with one of these addresses, or with any other to create an account.</p>
        <ul>
          {TEST_LOGIN_EMAILS.map(email => (
            <li key={email}>
              <code>{email}</code>
            </li>
          ))}
        </ul>
        <iframe className="mail-frame" title="Sign-in codes" src={`${apiUrl}/dev/mail`} />
      </aside>
    </main>
  );
}
