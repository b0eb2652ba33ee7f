import type {PreviewSettings} from '../previewSettings';
import {simulateTextScale} from './textScale';

export function applyDisplaySettings({textScale, insetTop, insetBottom}: PreviewSettings): void {
  const {style} = document.documentElement;
  style.setProperty('--inset-top', `${insetTop}px`);
  style.setProperty('--inset-bottom', `${insetBottom}px`);
  if (textScale !== 1) {
    simulateTextScale(textScale);
  }
}
