/**
 * `app.files` in memory, as an Android phone has it. `stored` maps "place/name" to bytes, and a chosen folder is a place.
 * Set `picked` (bytes), `chosen` (bytes by name) and `folder` to answer the pickers, and `full` to make writes stop half-way.
 */
export function createMemoryFiles() {
  const stored = new Map();
  const files = {
    stored,
    shared: [],
    full: false,
    databaseSize: 0,
    sharingSaves: false,
    hasFolders: true,

    list: async (place) =>
      [...stored]
        .filter(([path]) => path.startsWith(`${place}/`))
        .map(([path, bytes]) => ({ name: path.slice(place.length + 1), size: bytes.length })),
    async read(place, name) {
      if (!stored.has(`${place}/${name}`)) throw new Error('ENOENT (No such file or directory)');
      return stored.get(`${place}/${name}`);
    },
    async write(place, name, bytes) {
      stored.set(`${place}/${name}`, bytes.slice(0, files.full ? bytes.length / 2 : undefined));
      if (files.full) throw new Error('ENOSPC (No space left on device)');
    },
    async move(place, name, toPlace, toName) {
      stored.set(`${toPlace}/${toName}`, await files.read(place, name));
      stored.delete(`${place}/${name}`);
    },
    remove: async (place, name) => void stored.delete(`${place}/${name}`),
    databaseBytes: async () => files.databaseSize,

    pick: async () =>
      files.picked && { size: files.picked.length, read: async () => files.picked, release: async () => {} },
    pickMany: async () =>
      files.chosen &&
      Object.entries(files.chosen).map(([name, bytes]) => ({
        name,
        size: bytes.length,
        readAt: async (offset, length) => bytes.subarray(offset, offset + length),
        release: async () => {},
      })),
    async share(file) {
      if (files.full) throw new Error('ENOSPC (No space left on device)');
      files.shared.push(file);
    },
    clearShared: async () => {},

    pickFolder: async () => files.folder,
    folderExists: async (uri) => files.folder?.uri === uri,
    async createInFolder(uri, name) {
      if (files.folder?.uri !== uri) throw new Error('Permission Denial');
      return {
        write: (bytes) => files.write(uri, name, bytes),
        read: () => files.read(uri, name),
        remove: () => files.remove(uri, name),
      };
    },
  };
  return files;
}
