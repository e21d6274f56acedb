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

/** Returns a message for each visible control that has no accessible name or is under `minSize` points. */
export function findControlProblems(minSize) {
  const controls = document.querySelectorAll(
    'button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]',
  );

  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = (control.getAttribute('aria-label') ?? control.textContent).trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`A control has no name: ${control.outerHTML.slice(0, 120)}`];
      return Math.min(width, height) < minSize ? [`The control "${name}" is ${width} × ${height}`] : [];
    });
}
