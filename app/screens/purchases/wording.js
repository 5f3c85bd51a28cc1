import { format } from 'date-fns/format';

export const NO_STORE = 'No store is connected to this release, so nothing is charged.';

export const expiryOf = ({ expiresAt }) => format(new Date(expiresAt), 'd MMMM yyyy');
