import { joinBytes, u32 } from '../../bytes.js';

export const ok = (data) => ({ code: 0x2001, data });
export const GENERAL_ERROR = { code: 0x2002 };
export const NO_PROPERTY = { code: 0x200a };
export const DENIED = { code: 0x200f };
export const MALFORMED = { code: 0x2015 };
export const BUSY = { code: 0x2019 };
export const REFUSED = { code: 0x201c };
export const ALREADY_OPEN = { code: 0x201e };

export const handleList = (handles) => ok(joinBytes([handles.length, ...handles].map(u32)));
