import {useState, type ReactElement} from 'react';
import {getAgencyActionPath, type AgencyAction} from '../agencyActions';
import type {PreviewControl} from '../previewControl';

interface AgencySectionProps {
  getControl(): PreviewControl | undefined;
}

export function AgencySection({getControl}: AgencySectionProps): ReactElement {
  const [message, setMessage] = useState('The app sees a change at its next refresh or push.');

  async function runAction(action: AgencyAction): Promise<void> {
    const authSubject = getControl()?.getAuthSubject();
    if (!authSubject) {
      setMessage('Sign in first.');
      return;
    }
    try {
      const url = `${getAgencyActionPath(action)}?${new URLSearchParams({authSubject})}`;
      const response = await fetch(url, {method: 'POST'});
      setMessage(await response.text());
    } catch (error) {
      setMessage(`The preview server did not answer: ${error}`);
    }
  }

  function sendPushMessage(): void {
    getControl()?.sendPushMessage();
    setMessage('Push message sent.');
  }

  return (
    <section>
      <h2>Agency</h2>
      <div className="row">
        <button onClick={() => runAction('cancel-next-visit')}>Cancel next visit</button>
        <button onClick={() => runAction('toggle-unscheduled-visits')}>Switch unscheduled</button>
        <button onClick={sendPushMessage}>Send push message</button>
      </div>
      <p role="status">{message}</p>
    </section>
  );
}
