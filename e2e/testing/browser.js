import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);

/** An installed browser: CHROMIUM_PATH, one on PATH, or Chrome where its installer puts it. */
export const launchOptions = executablePath ? { executablePath } : { channel: 'chrome' };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
