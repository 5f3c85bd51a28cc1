/** A text or file that cannot be read. Its message is for the user, and names the cause. */
export class RecipeInputError extends RangeError {}
