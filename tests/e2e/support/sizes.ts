/** Options for `open`. The phone is the default device. */
export const SIZES = {
    phone: {},
    tablet: { viewport: { width: 820, height: 1180 } },
    desktop: { viewport: { width: 1366, height: 768 }, isMobile: false, hasTouch: false },
};
