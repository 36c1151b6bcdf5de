/** A request that is well formed and has no answer. The message never holds a position. */
export class RouteError extends Error {
  readonly code: 'START_OFF_MAP' | 'END_OFF_MAP' | 'NO_ROUTE';

  constructor(code: RouteError['code'], message: string) {
    super(message);
    this.name = 'RouteError';
    this.code = code;
  }
}
