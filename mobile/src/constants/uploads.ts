/** How long a failed upload waits before each further try. */
export const RETRY_DELAYS_MS = [1000, 2000, 4000];
