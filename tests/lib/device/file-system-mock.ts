/** The state behind the mocked expo-file-system. `resetDisk` restores it before each test. */
export const disk = {};

export function resetDisk() {
  Object.assign(disk, {
    files: new Map(),
    availableBytes: 1e9,
    maxWrittenBytes: Infinity,
    isListable: true,
  });
}

function join(...segments) {
  return segments.map((segment) => (segment.uri ?? segment).replace(/\/$/, '')).join('/');
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...segments) {
    this.uri = `${join(...segments)}/`;
    this.name = decodeURIComponent(this.uri).split('/').at(-2);
  }
  get descendantUris() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.descendantUris.length > 0;
  }
  create() {}
  createFile(name) {
    return new File(this, name);
  }
  delete() {
    this.descendantUris.forEach((uri) => disk.files.delete(uri));
  }
  list() {
    return this.descendantUris.map((uri) => new File(uri));
  }
}

export class File {
  constructor(...segments) {
    this.uri = join(...segments);
    this.name = decodeURIComponent(this.uri).split('/').at(-1);
    this.parentDirectory = new Directory(this.uri.replace(/[^/]*$/, ''));
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri).length;
  }
  write(bytes) {
    disk.files.set(this.uri, bytes.slice(0, disk.maxWrittenBytes));
  }
  async bytes() {
    return disk.files.get(this.uri);
  }
  async base64() {
    return Buffer.from(disk.files.get(this.uri)).toString('base64');
  }
  async move(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    disk.files.set(destination.uri, disk.files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('path does not exist');
  }
}

export async function readDirectoryAsync(uri) {
  if (!disk.isListable) throw new Error('Directory could not be read');
  return new Directory(uri).list().map((file) => file.name);
}

export const Paths = {
  join,
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};
