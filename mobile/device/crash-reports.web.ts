export function reportError(error: unknown): void {
  console.error(error);
}
