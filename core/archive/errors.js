// Below the point where a ZIP file needs its 64-bit extension.
export const MAX_ARCHIVE_BYTES = 2 ** 31 - 1;
export const MAX_FILE_BYTES = 32 * 2 ** 20;
export const MAX_RECORDS = 60_000;

const LIMITS = '2 GB, 60,000 records and 32 MB for each file inside';

const MESSAGES = {
  notArchive: 'This file is not a Camera Film Recipe export. Choose the .zip file that the app made.',
  damaged: 'This export is damaged or incomplete. Copy it again, or make a new one.',
  newer: 'This export comes from a newer release. Update the app to import it.',
  tooLarge: `This export is over the limit of ${LIMITS}.`,
};

export class ArchiveError extends Error {
  constructor(kind, cause) {
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }
}
