import type { history as source } from '../es/history';

export const history: typeof source = {
  filter: 'Filter by title',
  view: { label: 'View', list: 'All', calendar: 'Calendar', saved: 'To do' },
  today: 'Today',
  yesterday: 'Yesterday',
  noResult: 'No result yet',
  shared: 'Shared',
  empty: {
    list: {
      title: 'Your results will appear here.',
      message: 'Finish a workout and log how it went.',
    },
    calendar: {
      title: 'No results on these dates',
      message: 'Pick another day or month.',
    },
    saved: {
      title: 'No workouts to do',
      message: 'Saved and shared workouts wait here until you log a result.',
    },
    filtered: {
      title: 'No workout matches',
      message: 'Check the title, or try fewer letters.',
    },
  },
  calendar: {
    weekdayInitials: 'MTWTFSS',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    trainingDay: '{{date}}, training day',
    trainingDayCount_one: '{{count}} training day',
    trainingDayCount_other: '{{count}} training days',
  },
  recent: {
    title: 'Recent workouts',
    seeAll: 'See all',
    empty: 'No workouts yet — scan your board.',
  },
  detail: {
    repeat: 'Repeat',
    progress: 'Progress',
    chartLabel: 'Chart of {{attemptCount}} attempts, from {{first}} to {{last}}',
    prescription: 'What you did',
    openWorkout: 'View full workout',
    attempts: 'Attempts',
    splits: 'Splits',
    sets: 'Sets',
    set: 'Set {{number}}',
    round: 'Round {{number}}',
    lap: 'Lap {{number}}',
  },
};
