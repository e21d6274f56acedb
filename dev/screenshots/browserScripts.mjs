// Playwright runs these functions inside the page, so they use nothing from this module's scope.

export function preparePage({ scene, storageEntries, isOffline, isLoading }) {
  window.mashqScene = scene;
  for (const [key, value] of Object.entries(storageEntries)) {
    if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
  }

  // Without `navigator.connection`, netinfo follows `navigator.onLine` and its two events.
  let isOnline = !isOffline;
  delete Navigator.prototype.connection;
  Object.defineProperty(Navigator.prototype, 'onLine', { get: () => isOnline });
  window.setOnline = (value) => {
    isOnline = value;
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  };

  // A loading screen must not turn into an error while it is captured, so long timeouts never fire.
  if (isLoading) {
    const { setTimeout: setNativeTimeout } = window;
    window.setTimeout = (callback, delayMs, ...callbackArguments) =>
      delayMs >= 3000 ? 0 : setNativeTimeout(callback, delayMs, ...callbackArguments);
  }

  window.lastMutationMs = performance.now();
  new MutationObserver(() => {
    window.lastMutationMs = performance.now();
  }).observe(document, { childList: true, subtree: true });
}

export function isNavigationReady() {
  const navigationRef = window.mashq?.navigationRef;
  return Boolean(navigationRef?.isReady()) && navigationRef.getCurrentRoute()?.name !== 'Connecting';
}

export function isPageSettled({ quietMs, allowsBusy }) {
  const isVisible = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const isBusy = [...document.querySelectorAll('[aria-busy="true"]')].some(isVisible);
  const hasPendingImage = [...document.images].some(
    (image) =>
      !image.complete && image.checkVisibility() && image.getBoundingClientRect().top < window.innerHeight,
  );
  return (allowsBusy || !isBusy) && !hasPendingImage && performance.now() - window.lastMutationMs > quietMs;
}

/** Enlarges text as a phone's text size setting does. The web build ignores the props that limit it. */
export function scaleText(fontScale) {
  // Those props never reach the DOM, so they are read from the element's React fibers.
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const textSizes = [...document.querySelectorAll('div[dir], span, h1, input, textarea')]
    .filter((element) => !element.querySelector('div'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getElementScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of textSizes) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Returns a message for each visible control that has no name, is under `minSize` points or is cut off. */
export function findControlProblems(minSize) {
  function isInHorizontalScroller(element) {
    const parent = element.parentElement;
    if (!parent) return false;
    return ['auto', 'scroll'].includes(getComputedStyle(parent).overflowX) || isInHorizontalScroller(parent);
  }

  function isCutOff(control) {
    const { left, right } = control.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(control);
  }

  const controls = document.querySelectorAll(
    'button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]',
  );

  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = (control.getAttribute('aria-label') ?? control.textContent).trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`A control has no name: ${control.outerHTML.slice(0, 120)}`];
      if (isCutOff(control)) return [`The control "${name}" extends past the side of the screen`];
      return Math.min(width, height) < minSize ? [`The control "${name}" is ${width} × ${height}`] : [];
    });
}
