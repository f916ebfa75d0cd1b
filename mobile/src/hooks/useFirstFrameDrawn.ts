import { useDeferredValue } from 'react';

/** False in a component's first render, so that what can wait does not hold up the rest. */
export const useFirstFrameDrawn = () => useDeferredValue(true, false);
