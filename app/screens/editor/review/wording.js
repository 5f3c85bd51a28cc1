/** Only a text that was understood throughout, and cut for certain, proves that a setting is not in it. */
export const absenceOf = ({ pages, result }, { lines }) =>
  pages.length > 0 || lines.length > 0 || result.isCutGuessed ? 'Not found' : 'Not stated';
