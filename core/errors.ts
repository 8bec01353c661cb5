/**
 * - `offline`: no response arrived because the host was unreachable.
 * - `timeout`: no complete response arrived within the request timeout.
 * - `refused`: the service answered with an error status or an error document.
 * - `malformed`: the response was oversized, unparseable or lacked required fields.
 * - `deferred`: nothing was requested, because the source serves only visible places.
 */
export type FailureKind = 'offline' | 'timeout' | 'refused' | 'malformed' | 'deferred';

/** The only error type that a source rejects with. Its message never contains a credential. */
export class SourceError extends Error {
  override readonly name = 'SourceError';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof SourceError ? error.kind : 'malformed';
}
