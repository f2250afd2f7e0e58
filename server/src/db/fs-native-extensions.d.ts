declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that the operating system drops when the file is closed or the process dies. */
  export function tryLock(fd: number): boolean;
}
