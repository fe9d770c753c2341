import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const START_HEIGHT = 56;
/** The camera arrives in this time. */
const DELAY_MS = 350;
const DURATION_MS = 280;

/** The height in points of a falling pin. Each new non-zero `dropCount` starts a fall; at rest it is 0. */
export function useDropHeight(dropCount: number): number {
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (dropCount === 0 || isMotionReduced) return undefined;
    const startTime = performance.now() + DELAY_MS;
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(Math.max((performance.now() - startTime) / DURATION_MS, 0), 1);
      setHeight(START_HEIGHT * (1 - progress ** 2));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [dropCount, isMotionReduced]);

  return height;
}
