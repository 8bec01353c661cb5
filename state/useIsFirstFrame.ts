import { useEffect, useState } from 'react';

/** `true` until the component has been drawn once, so that other work can wait for that. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => {
    // The first callback runs before the frame is drawn, and the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isFirstFrame;
}
