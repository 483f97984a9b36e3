/**
 * A read-only Map for a parsed PDFDict: change a copy (see copyDict). An item that is a string is a
 * token, which parser turns into an object on first use. Most, such as a page's resources, never are.
 */
export class LazyMap {
  constructor(items, parser) {
    this.items = items;
    this.parser = parser;
  }

  get(key) {
    const item = this.items.get(key);
    if (typeof item !== 'string') {
      return item;
    }
    const object = this.parser.parseToken(item);
    this.items.set(key, object);
    return object;
  }

  keys() {
    return this.items.keys();
  }

  values() {
    return this.parseAll().values();
  }

  entries() {
    return this.parseAll().entries();
  }

  [Symbol.iterator]() {
    return this.entries();
  }

  parseAll() {
    this.items.forEach((_, key) => this.get(key));
    return this.items;
  }
}
