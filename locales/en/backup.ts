import type { backup as source } from '../es/backup';

export const backup: typeof source = {
  export: {
    title: 'Export backup',
    description: 'One file with your profile, workouts, results and plans. Photos are not included.',
    omitted_one: "The backup leaves out {{count}} record that we couldn't read.",
    omitted_other: "The backup leaves out {{count}} records that we couldn't read.",
  },
  import: {
    title: 'Import backup',
    description: 'Adds what this phone is missing. Nothing is deleted or duplicated.',
    done: 'Backup imported',
    nothingNew: 'This backup has nothing new',
    existing_one: '{{count}} record was already on this phone',
    existing_other: '{{count}} records were already on this phone',
    blocked_one: "{{count}} record was not imported: this phone has a copy that we couldn't read",
    blocked_other: "{{count}} records were not imported: this phone has copies that we couldn't read",
  },
  added: {
    profile: 'Your profile',
    settings: 'Your settings',
    workout_one: '{{count}} workout',
    workout_other: '{{count}} workouts',
    result_one: '{{count}} result',
    result_other: '{{count}} results',
    pendingResult_one: '{{count}} result to log',
    pendingResult_other: '{{count}} results to log',
    planProgress_one: '{{count}} plan session',
    planProgress_other: '{{count}} plan sessions',
    mealDay_one: '{{count}} day of meals',
    mealDay_other: '{{count}} days of meals',
  },
  errors: {
    notBackup: 'That file is not a Pizarrón backup. Choose the .json file that you exported.',
    corrupt: 'The backup is damaged or incomplete, so nothing was changed. Export it again.',
    newerVersion: 'The backup comes from a newer version. Update the app and try again.',
    tooLarge: 'That file is larger than {{max}} MB. Choose the .json file that you exported.',
    storageFull: 'Storage is full. Free some space and try again; nothing will be duplicated.',
    importFailed: "We couldn't read or save the whole backup. Import it again; nothing will be duplicated.",
    exportFailed: "We couldn't create the backup file. Try again.",
  },
};
