import {useRef, useState, type ReactElement} from 'react';
import type {PreviewControl} from '../previewControl';
import {getAppPath, parsePreviewSettings, type PreviewSettings} from '../previewSettings';
import {AgencySection} from './AgencySection';
import {LocationSection} from './LocationSection';
import {LoginsSection} from './LoginsSection';

const initialSettings = parsePreviewSettings(window.location.search);

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(initialSettings);

  /** Returns undefined while the app page loads. `onLoad` then applies the current settings. */
  function getControl(): PreviewControl | undefined {
    return frameRef.current?.contentWindow?.previewControl;
  }

  function updateSettings(changes: Partial<PreviewSettings>): void {
    setSettings({...settings, ...changes});
    getControl()?.updateSettings(changes);
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.replace(getAppPath(settings));
  }

  return (
    <main>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Doorstep"
          src={getAppPath(initialSettings)}
          onLoad={() => getControl()?.updateSettings(settings)}
        />
      </div>
      <aside>
        <h1>Doorstep preview</h1>
        <LoginsSection />
        <LocationSection settings={settings} onChange={updateSettings} />
        <section>
          <h2>Phone</h2>
          <div className="row">
            <label className="choice">
              <input
                type="checkbox"
                checked={settings.isAirplaneModeOn}
                onChange={event => updateSettings({isAirplaneModeOn: event.target.checked})}
              />
              Airplane mode
            </label>
            <button onClick={restartApp}>Restart app</button>
          </div>
        </section>
        <AgencySection getControl={getControl} />
      </aside>
    </main>
  );
}
