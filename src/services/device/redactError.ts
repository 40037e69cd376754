const STACK_FRAME_PATTERN = /^ {4}at .+ \((native|.+:\d+:\d+)\)$/;

/** Returns an error with the type and stack frames of `error`. A message can quote a note or an address. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  // The stack starts with the message, whose own lines could look like frames.
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frames].join('\n');
  return redactedError;
}
