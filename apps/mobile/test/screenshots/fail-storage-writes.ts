/** Makes every later save fail, as full storage does. */
export function failStorageWrites(page) {
  return page.evaluate('IDBObjectStore.prototype.put = () => { throw new Error("Storage is full"); }; undefined');
}
