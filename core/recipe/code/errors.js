const MESSAGES = {
  damaged: 'Code damaged or incomplete.',
  newer: 'This code comes from a newer release. Update the app to open it.',
  tooLong: 'That text is too long to search. Paste only the part with the code.',
  palette: 'This code holds a palette, not a single recipe.',
};

export class ShareCodeError extends Error {
  constructor(kind) {
    super(MESSAGES[kind]);
    this.kind = kind;
  }
}
