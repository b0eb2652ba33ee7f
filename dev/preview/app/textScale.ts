import {Dimensions, Text, TextInput, type TextProps} from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], input, textarea, select';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** The part of React's internal tree node that is read here. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** `allowFontScaling` and `maxFontSizeMultiplier` do not reach the DOM, but only React's tree. */
function getTextProps(element: HTMLElement): TextProps {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleElement(element: HTMLElement, textScale: number): void {
  const {allowFontScaling = true, maxFontSizeMultiplier} = getTextProps(element);
  const scale = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
  const computedStyle = getComputedStyle(element);
  for (const property of SCALED_PROPERTIES) {
    const value = computedStyle.getPropertyValue(property);
    if (value.endsWith('px')) {
      element.style.setProperty(property, `${parseFloat(value) * scale}px`);
    }
  }
}

/** Approximates the phone's text size setting, which react-native-web lacks. */
export function simulateTextScale(textScale: number): void {
  // React overwrites the scaled size when an element's text style changes.
  const scaledFontSizes = new WeakMap<HTMLElement, string>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledFontSizes.get(element) !== element.style.fontSize) {
        scaleElement(element, textScale);
        scaledFontSizes.set(element, element.style.fontSize);
      }
    }
  }).observe(document.body, {childList: true, subtree: true, attributeFilter: ['style']});

  // react-native-web resets the font scale to 1 on each resize.
  function setFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
