import type {ReactElement} from 'react';
import {TEST_LOGINS, TEST_PASSWORD} from '../../seed/testLogins';

export function LoginsSection(): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      <table>
        <tbody>
          {Object.values(TEST_LOGINS).map(({username, description}) => (
            <tr key={username}>
              <td>
                <code>{username}</code>
              </td>
              <td>{description}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <p>
        The password is <code>{TEST_PASSWORD}</code>. For the e-mail, add @example.com.
      </p>
    </section>
  );
}
