export class DiskFullError extends Error {
  constructor(path: string) {
    super(`Insufficient disk space to write path=${path}`);
    this.name = 'DiskFullError';
  }
}
