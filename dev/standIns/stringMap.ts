/** The subset of `Map` in which the fake keychain and the fake storage keep their values. */
export interface StringMap {
  keys(): Iterable<string>;
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}
