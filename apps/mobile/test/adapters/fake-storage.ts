export class FakeStorage {
  entries = new Map();
  /** Return true to make the next write fail, as a full disk does. */
  shouldFailWrite = () => false;

  async getItem(key) {
    return this.entries.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  setItem(key, value) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries) {
    if (this.shouldFailWrite()) throw new Error('Storage write failed');
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) this.entries.delete(key);
  }
}
