import {Dimensions} from 'react-native';
import type {PreviewSettings} from '../previewSettings';

export function applyDisplaySettings({textScale, insetTop, insetBottom}: PreviewSettings): void {
  const {style} = document.documentElement;
  style.setProperty('--text-scale', String(textScale));
  style.setProperty('--inset-top', `${insetTop}px`);
  style.setProperty('--inset-bottom', `${insetBottom}px`);

  // react-native-web reports a font scale of 1, and resets it on each resize.
  function setFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
