/** Where an update went wrong, which decides what the resident is told to try. */
export type UpdateFault = 'connection' | 'damaged' | 'storage';

export class UpdateError extends Error {
  readonly fault: UpdateFault;

  constructor(fault: UpdateFault, message: string, cause?: unknown) {
    super(message, { cause });
    this.fault = fault;
  }
}

/** Runs a step of an update. An error that names no fault of its own gets this one. */
export async function blaming<T>(fault: UpdateFault, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    throw cause instanceof UpdateError ? cause : new UpdateError(fault, String(cause), cause);
  }
}
