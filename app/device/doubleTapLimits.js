// Android waits 300 ms for a second tap, and desktop systems up to 500 ms for a second click.
export const DOUBLE_TAP_MS = 400;
// Under the 44 points between the middles of two neighbouring controls.
export const DOUBLE_TAP_RADIUS = 28;
