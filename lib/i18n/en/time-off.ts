export const timeOff = {
  eyebrow: 'Keep your days off',
  title: 'Alerts and reminders',
  promise: 'Quiet hours and muting hold back new offers only, never a change to your own shift.',
  notificationsOff: 'Notifications are switched off, so this phone shows no alerts.',
  newOffers: 'New offers',
  quietHours: {
    title: 'Quiet hours',
    subtitle: 'No offer alerts while you sleep',
    everyDay: 'Every day',
    message: 'They can cross midnight, or cover the daytime if you work nights.',
    start: 'From',
    end: 'Until',
    sameTimes: 'Choose an end that differs from the start.',
  },
  urgentMail: {
    title: 'E-mail urgent offers',
    subtitle: 'Shifts that start within 24 hours',
  },
  institutions: {
    section: 'By institution',
    active: 'Alerts for new offers',
    muted: 'Muted · offers stay in your feed',
  },
  reminder: {
    section: 'My shifts',
    title: 'Shift reminder',
    message: 'This phone reminds you of each confirmed shift, even offline.',
    off: 'No reminder',
    before: '{{duration}} before the start',
  },
  unavailability: {
    notice: 'You are unavailable: no alerts for new offers on this day.',
    tooLong: 'Choose at most one year at a time.',
    mark: {
      title: 'Mark as unavailable',
      message:
        'You get no new-offer alert for shifts on these days. The offers stay in your feed, and your applications and confirmed shifts are kept.',
      confirm_one: 'Mark {{count}} day unavailable',
      confirm_other: 'Mark {{count}} days unavailable',
      done_one: '{{count}} day marked unavailable',
      done_other: '{{count}} days marked unavailable',
    },
    clear: {
      title: 'Mark as available',
      message: 'You will be alerted again about new offers on these days.',
      confirm_one: 'Mark {{count}} day available',
      confirm_other: 'Mark {{count}} days available',
      done_one: '{{count}} day available again',
      done_other: '{{count}} days available again',
    },
  },
};
