import { Dimensions, type TextProps } from 'react-native';

/** The part of React's record of a rendered element that holds its ancestors' props. */
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** SVG text does not scale on a phone. */
const TEXT_SELECTOR = '#root [style*="font-size"]:not(svg *)';
const SCALED_TEXT_CSS = `[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** react-native-web keeps the scaling props out of the DOM. Nested text inherits them. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = entry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const { style, dataset } = element;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    dataset.scaledText = '';
    style.setProperty('--scaled-font-size', `calc(${style.fontSize} * ${scale})`);
    style.setProperty(
      '--scaled-line-height',
      style.lineHeight ? `calc(${style.lineHeight} * ${scale})` : 'normal',
    );
  }
}

/**
 * Emulates a phone's text size setting, which react-native-web fixes at 1, until the page reloads.
 * `adjustsFontSizeToFit` is not emulated.
 */
export function emulateFontScale(fontScale: number): void {
  // Registered before the app renders, so that it runs ahead of `useWindowDimensions`.
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', reportFontScale);
  reportFontScale();

  document.head.append(
    Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_CSS }),
  );
  new MutationObserver(() => scaleTexts(fontScale)).observe(document.body, {
    childList: true,
    characterData: true,
    subtree: true,
  });
}
