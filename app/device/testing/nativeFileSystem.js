// As much of expo-file-system as app/device/scratchFiles.js reads files with.

/** Bytes by address. */
export const disk = new Map();

export const Paths = { cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  exists = false;

  constructor(...parts) {
    this.uri = join(parts);
  }

  create() {}
}

export class File {
  parentDirectory = new Directory();

  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  async copy(target) {
    if (!this.exists) throw new Error('The source does not exist.');
    disk.set(target.uri, disk.get(this.uri));
  }

  delete() {
    disk.delete(this.uri);
  }

  open() {
    const bytes = disk.get(this.uri);
    const handle = { offset: 0, readBytes: (length) => bytes.slice(handle.offset, handle.offset + length), close() {} };
    return handle;
  }
}
