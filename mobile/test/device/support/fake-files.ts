/** Each file's contents by its address. An image's contents are its format and size, as in "heic 4032x3024". */
export const disk = new Map<string, string>();

type Part = string | { uri: string };
const join = (parts: Part[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

class Directory {
  static pickDirectoryAsync = jest.fn(async () => new Directory('content://downloads'));
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  exists = true;
  create() {}
  delete() {
    for (const file of this.list()) file.delete();
  }
  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

class File {
  static downloadFileAsync = jest.fn(async (_url: string, to: File) => void disk.set(to.uri, 'jpeg 2000x3000'));
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').pop()!;
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)!.length;
  }
  create() {
    disk.set(this.uri, '');
  }
  async bytes() {
    return Buffer.from(disk.get(this.uri)!);
  }
  write(text: string) {
    disk.set(this.uri, text);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('No such file');
  }
  async copy(to: File | Directory, { overwrite = false } = {}) {
    const uri = to instanceof Directory ? join([to, this.name]) : to.uri;
    if (!this.exists || (disk.has(uri) && !overwrite)) throw new Error('Unable to copy');
    disk.set(uri, disk.get(this.uri)!);
  }
  async move(to: File, options?: object) {
    await this.copy(to, options);
    this.delete();
  }
}

export const fakeFileSystem = {
  Directory,
  File,
  Paths: { document: 'file:///first-install/Documents', cache: 'file:///Caches' },
};

let savedImages = 0;

function manipulate(uri: string) {
  let [, width, height] = /^\w+ (\d+)x(\d+)$/.exec(disk.get(uri) ?? '')?.map(Number) ?? [];
  const context = {
    release() {},
    resize(size: { width: number; height: number }) {
      ({ width, height } = size);
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('Could not load the image');
      const saveAsync = async ({ format }: { format: string }) => {
        const [saved, contents] = [`file:///Caches/image-${++savedImages}`, `${format} ${width}x${height}`];
        disk.set(saved, contents);
        return { uri: saved, base64: contents };
      };
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

export const fakeImageManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
