/** An error as an Expo module rejects with it. */
export function createCodedError(code: string): Error {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
