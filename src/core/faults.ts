/** What can go wrong outside the user's inputs. Each has its words. */
export type FaultKind =
  | 'storageUnavailable'
  | 'storageInUse'
  | 'storageTooNew'
  | 'readFailed'
  | 'recordMissing'
  | 'recordDamaged'
  | 'saveFailed'
  | 'deleteFailed'
  | 'draftFailed'
  | 'settingFailed'
  | 'copyFailed'
  | 'shareFailed'
  | 'pdfFailed'
  | 'clipboardFailed'
  | 'crashed';

export interface Fault {
  readonly kind: FaultKind;
  /** What the library threw, for the user to copy and pass on. */
  readonly cause?: unknown;
}

/** Maps whatever is thrown to a fault that keeps it as its cause. */
export function faultFrom(kind: FaultKind): (cause: unknown) => Fault {
  return (cause) => ({ kind, cause });
}
