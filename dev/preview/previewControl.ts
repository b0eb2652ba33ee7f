import type {FakeDevice} from '../standIns/fakeDevice';
import type {PreviewSettings} from './previewSettings';

/** What the app page offers to the panel and to Playwright scripts, as `window.previewControl`. */
export interface PreviewControl {
  /** The stand-ins themselves, for their call counts and for what no setting covers. */
  device: FakeDevice;
  updateSettings(changes: Partial<PreviewSettings>): void;
  sendPushMessage(): void;
  /** The uid of the signed-in user. */
  getAuthSubject(): string | null;
}

declare global {
  interface Window {
    previewControl: PreviewControl;
  }
}
