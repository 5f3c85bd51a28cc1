/** "1,200 recipes", kept on one line. */
export const counted = (count, noun) => `${count.toLocaleString('en')}\u00a0${noun}${count === 1 ? '' : 's'}`;
