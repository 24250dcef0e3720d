import type { FaultKind } from '../faults';

export const faults = {
  storageUnavailable: {
    title: 'Storage will not open',
    message:
      'Nothing was erased. Check that the device has free space, then try again.',
  },
  storageInUse: {
    title: 'Open in another tab',
    message:
      'Only one tab can use the saved calculations at a time. Close the other tab, then try again.',
  },
  storageTooNew: {
    title: 'Update the app',
    message:
      'Your calculations were saved by a newer version. They are untouched, and will open once the app is updated.',
  },
  readFailed: {
    title: 'Could not read the saved calculations',
    message: 'Nothing was erased. Try again.',
  },
  recordMissing: {
    title: 'Nothing to open',
    message: 'This is no longer on the device.',
  },
  recordDamaged: {
    title: 'This calculation is damaged',
    message:
      'It cannot be opened. It was not erased, and the others still open.',
  },
  saveFailed: {
    title: 'Could not save',
    message: 'Your inputs are still here. Check free space and save again.',
  },
  deleteFailed: {
    title: 'Could not delete',
    message: 'Nothing was removed. Try again.',
  },
  draftFailed: {
    title: 'Could not keep a recovery copy',
    message: 'Your inputs are still here. Check free space and save.',
  },
  settingFailed: {
    title: 'Could not keep that setting',
    message: 'Check free space and try again.',
  },
  copyFailed: {
    title: 'Could not copy',
    message:
      'The clipboard refused it. Allow this app to copy, then try again.',
  },
  shareFailed: {
    title: 'Could not share',
    message: 'Try again, or use Copy.',
  },
  pdfFailed: {
    title: 'Could not make the PDF',
    message: 'The same report can go as text.',
  },
  clipboardFailed: {
    title: 'Could not read the clipboard',
    message: 'Allow pasting for this app, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    message:
      'Nothing saved was erased, and unsaved work is offered again on Home.',
  },
} as const satisfies Record<FaultKind, { title: string; message: string }>;

export const faultDetails = {
  show: 'Details',
  copy: 'Copy details',
  copied: 'Details copied',
};
