export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
