import path from 'node:path';

/** A stand-in for expo-file-system that keeps text files in memory. */
export const contentsByUri = new Map<string, string>();

function joinPaths(...segments) {
  const [firstSegment, ...otherSegments] = segments.map((segment) => segment.uri ?? segment);
  const url = new URL(firstSegment);
  const encodedSegments = otherSegments.map((segment) =>
    segment.replace(/[%?# ]/g, encodeURIComponent),
  );
  url.pathname = path.posix.join(url.pathname, ...encodedSegments);
  return url.toString();
}

export class File {
  uri: string;

  constructor(...segments) {
    this.uri = joinPaths(...segments);
  }

  get name() {
    return path.posix.basename(this.uri);
  }

  get type() {
    return this.uri.endsWith('.webp') ? 'image/webp' : 'image/jpeg';
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  textSync() {
    if (!this.exists) throw new Error(`ENOENT: no file at uri ${this.uri}`);
    return contentsByUri.get(this.uri);
  }

  async base64() {
    return btoa(this.textSync());
  }

  write(content) {
    contentsByUri.set(this.uri, Buffer.from(content).toString());
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`ENOENT: no file at uri ${this.uri}`);
  }

  copySync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`EEXIST: uri ${destination.uri}`);
    destination.write(this.textSync());
  }

  async move(destination, options) {
    this.copySync(destination, options);
    this.delete();
  }
}

export class Directory {
  uri: string;
  exists = true;

  constructor(...segments) {
    this.uri = joinPaths(...segments, '/');
  }

  create() {}

  list() {
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = {
  join: joinPaths,
  cache: new Directory('file:///app/cache'),
  document: new Directory('file:///app/documents'),
  appleSharedContainers: { 'group.vitrine': new Directory('file:///group') },
};

export function resetFiles(contents: Record<string, string> = {}) {
  contentsByUri.clear();
  Object.entries(contents).forEach(([uri, content]) => contentsByUri.set(uri, content));
}
