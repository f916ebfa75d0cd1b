/** Mounted once, above every screen and inside the navigation container. */
export function InterestHost() {
    return null;
}
