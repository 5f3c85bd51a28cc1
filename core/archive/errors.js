// Below the point where a ZIP file needs its 64-bit extension, which fflate does not write.
export const MAX_ARCHIVE_BYTES = 2 ** 31 - 1;
export const MAX_FILES = 65_000;
export const MAX_FILE_BYTES = 32 * 2 ** 20;
export const MAX_MANIFEST_BYTES = 128 * 2 ** 20;
export const MAX_RECORDS = 200_000;

const LIMITS = '2 GB in all, 200,000 records of 128 MB together, and 65,000 files of 32 MB each';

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
