import { useEffect, useState } from 'react';
import { afterPaint } from '@/services/after-paint';

/** False until the component has been on the screen once. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => void afterPaint().then(() => setPainted(true)), []);
  return painted;
}
