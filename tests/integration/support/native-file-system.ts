// An in-memory replacement for expo-file-system.
export const files = new Map<string, Buffer>();

export function readFile(uri: string) {
  const content = files.get(uri);
  if (!content) throw new Error(`No file at ${uri}`);
  return content;
}

class FileSystemEntry {
  readonly uri: string;

  constructor(...parts: (string | FileSystemEntry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  create() {}

  listUris() {
    return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  delete() {
    for (const uri of this.listUris()) files.delete(uri);
  }

  write(content: string | Uint8Array) {
    files.set(this.uri, Buffer.from(content));
  }

  copy(destination: FileSystemEntry) {
    files.set(destination.uri, readFile(this.uri));
  }

  async text() {
    return readFile(this.uri).toString();
  }

  async bytes() {
    return readFile(this.uri);
  }
}

export const fileSystemModule = {
  File: FileSystemEntry,
  Directory: FileSystemEntry,
  Paths: { cache: new FileSystemEntry('file:///cache') },
};
