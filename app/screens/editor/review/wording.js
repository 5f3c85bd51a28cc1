/** Only a text that was understood throughout proves that a setting is not in it. */
export const absenceOf = ({ pages }, { lines }) => (pages.length > 0 || lines.length > 0 ? 'Not found' : 'Not stated');
