/** The part of Map that a PDFDict reads through. It calls createMap on first use. */
export class LazyMap {
  constructor(createMap) {
    this.createMap = createMap;
    this.map = undefined;
  }

  getMap() {
    this.map ??= this.createMap();
    return this.map;
  }

  get(key) {
    return this.getMap().get(key);
  }

  keys() {
    return this.getMap().keys();
  }

  values() {
    return this.getMap().values();
  }

  entries() {
    return this.getMap().entries();
  }

  [Symbol.iterator]() {
    return this.entries();
  }
}
