import type { common as source } from '../es/common';

export const common: typeof source = {
  appName: 'Pizarrón',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  done: 'Done',
  skip: 'Skip',
  retry: 'Retry',
  loading: 'Loading',
  clearSearch: 'Clear search',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  goHome: 'Go to Home',
  disclaimer:
    'Pizarrón gives general training and nutrition guidance. It does not replace your coach, your doctor or another health professional.',
  tabs: {
    home: 'Home',
    history: 'History',
    movements: 'Movements',
    plans: 'Plans',
  },
  notFound: {
    title: 'Not found',
    message: 'It may have been deleted, or the link may be incomplete.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'What you saved is still on your phone.',
  },
  storage: {
    writeFailed: "Couldn't save to this phone. Try again.",
    storageFull: "Couldn't save: storage is full. Free some space and try again.",
    unreadableRecord: "Couldn't save: that record is damaged or comes from a newer version of the app.",
    corrupt_one:
      "We couldn't read {{count}} damaged record. It is still stored, and the rest of your data is fine.",
    corrupt_other:
      "We couldn't read {{count}} damaged records. They are still stored, and the rest of your data is fine.",
    newerVersion_one: '{{count}} record comes from a newer version. Update the app to see it.',
    newerVersion_other: '{{count}} records come from a newer version. Update the app to see them.',
  },
  discardChanges: { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' },
};
