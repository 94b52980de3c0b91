/** A fault that whoever runs the server can mend. It is printed as a message, without a stack. */
export class OperatorError extends Error {}

export function messageOf(error: unknown): string {
  // A refused connection to a name with two addresses has its text one level down.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
