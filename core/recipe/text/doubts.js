/** Every reason for which a field is uncertain, as the review shows it. */
export const DOUBT = {
  repaired: 'A character was misread or mistyped, and was repaired.',
  dash: 'The dash could be a minus sign or only a separator.',
  mark: 'A mark or word beside this number could mean a minus sign.',
  unsigned: 'No sign was read, and a minus sign is easily lost in a picture.',
  blurred: 'This number was hard to read in the picture.',
  pairing: 'It is not clear which value belongs to this label.',
  qualified: 'A word beside this setting was not understood, and may change it.',
  imageSize: 'This may be the size of the picture, not of the grain.',
  column: 'The labels and values do not match one for one.',
  prose: 'This was read from a sentence or a title, not from a list of settings.',
  editor: 'This may be a change made afterwards in a photo editor.',
  conflict: 'The text gives more than one value.',
  sensor: 'The value depends on the camera or its sensor.',
  incomplete: 'The text names this setting only in part.',
  unread: 'The label was found, but its value could not be read.',
};
