import {Dimensions, type TextProps} from 'react-native';

/** react-native-web sets `dir` on text and inputs. Nested text is a `span`. */
const TEXT_SELECTOR = '[dir], [dir] > span';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The font scaling props do not reach the DOM, so they are read from React. */
function getMaxFontScale(element: Element): number {
  const key = Object.keys(element).find(name => name.includes('reactFiber'));
  let fiber = key ? (Reflect.get(element, key) as Fiber).return : null;
  while (fiber && typeof fiber.type !== 'string') {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return element.matches('span') && element.parentElement
    ? getMaxFontScale(element.parentElement)
    : Infinity;
}

/** Emulates the phone's text size setting, which react-native-web lacks. */
export function emulateFontScale(container: Element, fontScale: number) {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    [...container.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter(element => !scaledElements.has(element))
      // Nested text is scaled first, before it can inherit a scaled size.
      .reverse()
      .forEach(element => {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        const {fontSize, lineHeight} = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        scaledElements.add(element);
      });
  }).observe(container, {childList: true, subtree: true});
}
