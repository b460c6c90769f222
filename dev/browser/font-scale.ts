import { Dimensions, type TextProps } from 'react-native';

// react-native-web reports a `fontScale` of 1 and ignores the scaling props of Text and TextInput,
// so this module emulates the system text size.

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = 'div[dir], h1[dir], span, input, textarea';

let fontScale = 1;
const scaledElements = new WeakSet<Element>();

/** Applies `scale` until the page reloads. Call it once per page. */
export function setFontScale(scale: number) {
  fontScale = scale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleTextElements();
  new MutationObserver(scaleTextElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

function scaleTextElements() {
  // Every size is read before any is written, because nested text inherits its size.
  const measurements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
    .filter((element) => !scaledElements.has(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of measurements) {
    scaledElements.add(element);
    const multiplier = getMultiplier(element);
    element.style.fontSize = `${fontSize * multiplier}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
  }
}

/** The scaling props never reach the DOM, so they are read from the element's React parent. */
function getMultiplier(element: Element): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let parent = fiber?.return; parent; parent = parent.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = parent.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fiber ? fontScale : 1;
}
