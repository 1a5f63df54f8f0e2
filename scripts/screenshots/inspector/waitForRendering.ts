import { listVisibleElements } from './listVisibleElements';

/** A loading state or a running animation is captured as it is after this long. */
const TIMEOUT_MS = 2_500;
/** A canvas or a measured layout is drawn some frames after the DOM change that causes it. */
const QUIET_FRAME_COUNT = 3;
const SKELETON_SELECTOR = '[aria-busy=true]:not([role=button])';

function isLoading(): boolean {
  return (
    [...document.images].some(image => !image.complete) ||
    listVisibleElements(SKELETON_SELECTOR).length > 0
  );
}

/** Resolves once nothing is loading and the DOM has not changed for `quietPeriodMs`. */
export async function waitForRendering(quietPeriodMs: number): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  do {
    hasChanged = false;
    await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
    for (let frame = 0; frame < QUIET_FRAME_COUNT; frame++)
      await new Promise(requestAnimationFrame);
  } while ((hasChanged || isLoading()) && performance.now() < deadline);
  observer.disconnect();
}
