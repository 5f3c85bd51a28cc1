/** A phone's text box gives no say over a paste. */
export const watchLongPastes = () => () => {};
