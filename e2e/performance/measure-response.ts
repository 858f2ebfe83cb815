import type { Page } from '@playwright/test';

export interface ResponseTiming {
  /** From the input event to the end of the next frame, which shows at least the press ending. */
  nextFrameMs: number;
  /** From the input event to the end of the first frame that shows the result. */
  responseMs: number;
  /** The longest main-thread task until the page is idle again; 0 when none reached 50 ms. */
  longestTaskMs: number;
}

const SETTLING_MS = 1200;

/** What shows that the app has responded. It must not hold before the input. */
export interface Result {
  selector: string;
  /** Restricts `selector` to elements with this text. */
  text?: string;
  isAbsent?: boolean;
}

/** Runs in the page. */
function observeResponse([result, settlingMs]: readonly [Result, number]) {
  const { selector, text, isAbsent = false } = result;
  const hasResult = () =>
    isAbsent !==
    [...document.querySelectorAll(selector)].some(({ textContent }) =>
      textContent.includes(text ?? ''),
    );
  if (hasResult()) throw new Error(`${JSON.stringify(result)} holds before the input`);

  let longestTaskMs = 0;
  const taskObserver = new PerformanceObserver((entries) => {
    for (const { duration } of entries.getEntries())
      longestTaskMs = Math.max(longestTaskMs, duration);
  });

  const timing = new Promise<ResponseTiming>((resolve) => {
    const inputListeners = new AbortController();
    function startTiming({ timeStamp }: Event) {
      inputListeners.abort();
      taskObserver.observe({ type: 'longtask' });
      let nextFrameMs = 0;
      function finishTiming() {
        const responseMs = performance.now() - timeStamp;
        setTimeout(() => {
          taskObserver.disconnect();
          resolve({ nextFrameMs, responseMs, longestTaskMs });
        }, settlingMs);
      }
      // A task that is queued from an animation frame runs after that frame is painted.
      const runAfterPaint = (task: () => unknown) =>
        void scheduler.postTask(task, { priority: 'user-blocking' });
      const checkFrame = () =>
        hasResult() ? runAfterPaint(finishTiming) : requestAnimationFrame(checkFrame);
      requestAnimationFrame(() =>
        runAfterPaint(() => (nextFrameMs = performance.now() - timeStamp)),
      );
      requestAnimationFrame(checkFrame);
    }
    for (const type of ['pointerup', 'beforeinput']) {
      addEventListener(type, startTiming, { capture: true, signal: inputListeners.signal });
    }
  });
  return { timing };
}

export async function measureResponse(
  page: Page,
  sendInput: () => Promise<void>,
  result: Result,
): Promise<ResponseTiming> {
  const observation = await page.evaluateHandle(observeResponse, [result, SETTLING_MS] as const);
  await sendInput();
  return observation.evaluate(({ timing }) => timing);
}
