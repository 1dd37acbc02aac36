import type { plans as source } from '../es/plans';

export const plans: typeof source = {
  statuses: { inProgress: 'In progress', notStarted: 'Pick your next goal', completed: 'Completed' },
  length: '{{weekCount}} weeks · {{dayCount}} days a week',
  progress: '{{doneCount}} of {{sessionCount}} sessions',
  prerequisites: 'Before you start',
  sessions: 'Sessions',
  week: 'Week {{number}}',
  weekOfTotal: 'Week {{number}} of {{weekCount}}',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  continueInWeek: 'Continue in week {{number}}',
  session: 'Session {{number}}',
  exercises: 'Exercises of session {{number}}',
  finalTest: 'Final test',
  next: 'Up next',
  doneOn: 'Done {{date}}',
  rest: 'rest {{duration}}',
  completed: 'You finished the plan! Practice once a week to keep what you gained.',
  guidance:
    '3 × 8 means 3 sets of 8 reps. Do each session after warming up and leave a day between sessions. If you cannot complete a week, repeat it; if anything hurts, stop and ask your coach.',
  restart: {
    action: 'Restart plan',
    title: 'Restart this plan?',
    message_one: '{{count}} completed session will be unchecked.',
    message_other: '{{count}} completed sessions will be unchecked.',
    confirm: 'Restart',
  },
};
