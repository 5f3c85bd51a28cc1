// The patterns that several stages share. A `gap` is the punctuation and space between two tokens.

// "é"
export const LETTER = /\p{L}/u;
// "4"
export const DIGIT = /\d/;
// "r"
export const ONE_LETTER = /^[a-z]$/;
// "r", "wb"
export const INITIALS = /^[a-z]{1,2}$/;
// " \n"
export const SPACES = /\s+/g;
// A gap that ends a line or a cell: ",\n"
export const CELL_END = /[\n\t]/;
// A gap between the columns of a typed table: " | "
export const GUTTER = /[\t|]| {2}/;
// A gap with nothing more of the value after it: the ")" of "Auto (A)"
export const VALUE_END = /^ ?[),\n]/;
