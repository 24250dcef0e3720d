/** What can go wrong outside the user's inputs. Each has its words. */
export type Fault =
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
