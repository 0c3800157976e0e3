/** Returns a rejection handler that writes to the device's local log. */
export function createErrorLogger(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed:`, error);
}
