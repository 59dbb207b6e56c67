declare module 'lru-cache' {
  export default class LruCache<Key, Value> {
    constructor(options: {
      max: number;
      maxAge?: number;
      length?(value: Value, key: Key): number;
    });
    get(key: Key): Value | undefined;
    set(key: Key, value: Value): boolean;
    del(key: Key): void;
  }
}
