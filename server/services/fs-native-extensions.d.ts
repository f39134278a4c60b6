// The package ships no types at the pinned version, the last that loads on Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(_descriptor: number, _options: { shared: boolean }): boolean;
}
