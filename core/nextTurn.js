/** Resolves once the screen has had a turn to draw and take input. Long work awaits it between slices. */
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
