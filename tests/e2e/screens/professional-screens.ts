import {
  findConfirmedOffer,
  findImageDocument,
  findMembership,
  findOffer,
  findTimesheet,
} from './find-ids';
import { allStates, queryStates, type Screen, type ScreensByAccount } from './screen';

const instantOffer = { route: '/offer/[id]', findId: findOffer((offer) => offer.instantBooking) };
const confirmedOffer = { route: '/offer/[id]', findId: findConfirmedOffer };
const timesheet = { route: '/timesheet/[id]', findId: findTimesheet };
const network = { route: '/network/[id]', findId: findMembership('accepted') };

const nurseScreens: Screen[] = [
  { name: 'feed', route: '/offers', states: allStates },
  { name: 'feed-dates', route: '/offers', getPresses: ({ offers }) => [offers.filters.dates] },
  {
    name: 'offer',
    route: '/offer/[id]',
    findId: findOffer((offer) => offer.seats === 2 && offer.filled === 1 && !offer.instantBooking),
    states: allStates,
  },
  {
    name: 'offer-applied',
    route: '/offer/[id]',
    findId: findOffer((offer) => offer.applicationStatus === 'applied'),
  },
  { name: 'offer-confirmed', ...confirmedOffer },
  { name: 'offer-cancel', ...confirmedOffer, getPresses: ({ offers }) => [offers.cancel.action] },
  { name: 'schedule', route: '/schedule', states: allStates },
  {
    name: 'schedule-past',
    route: '/schedule',
    getPresses: ({ schedule }) => [schedule.past.label],
  },
  {
    name: 'schedule-month',
    route: '/schedule',
    getPresses: ({ schedule }) => [schedule.showMonth],
    states: queryStates,
  },
  {
    name: 'schedule-next-month',
    route: '/schedule',
    getPresses: ({ schedule }) => [schedule.showMonth, schedule.nextMonth],
  },
  {
    name: 'schedule-unavailable',
    route: '/schedule',
    getPresses: ({ schedule, timeOff }) => [schedule.showMonth, timeOff.unavailability.mark.title],
  },
  { name: 'networks', route: '/networks', states: allStates },
  { name: 'network', ...network, states: allStates },
  { name: 'network-refused', route: '/network/[id]', findId: findMembership('refused') },
  { name: 'join', route: '/join', states: ['offline'] },
  { name: 'nearby', route: '/nearby', states: allStates },
  {
    name: 'nearby-request',
    route: '/nearby',
    getPresses: (texts) => [texts.networks.nearby.requestLabel],
  },
  { name: 'profile', route: '/profile', states: allStates },
  { name: 'profile-edit', route: '/profile-edit', states: queryStates },
  { name: 'documents', route: '/documents', states: queryStates },
  { name: 'documents-add', route: '/documents', getPresses: ({ documents }) => [documents.add] },
  {
    name: 'document',
    route: '/document/[id]',
    findId: findImageDocument,
    query: 'type=id_card',
    states: queryStates,
  },
  { name: 'document-accesses', route: '/document-accesses', states: allStates },
  { name: 'alerts', route: '/alerts', states: allStates },
  {
    name: 'alerts-reminder',
    route: '/alerts',
    getPresses: ({ timeOff }) => [timeOff.reminder.title],
  },
  { name: 'calendar', route: '/calendar-subscription', states: queryStates },
  { name: 'my-hours', route: '/my-hours', states: allStates },
  { name: 'timesheet', ...timesheet, states: allStates },
  { name: 'inbox', route: '/inbox', states: queryStates },
  { name: 'settings', route: '/settings', states: ['offline'] },
  {
    name: 'settings-delete',
    route: '/settings',
    getPresses: ({ settings }) => [settings.deletion.action],
  },
  { name: 'change-password', route: '/change-password', states: ['offline'] },
];

export const professionalScreens: ScreensByAccount = {
  nurse: nurseScreens,
  'setup-professional': [{ name: 'profile-setup', route: '/profile-setup', states: ['offline'] }],
  'new-professional': [
    { name: 'feed-steps', route: '/offers' },
    { name: 'networks-empty', route: '/networks' },
    { name: 'documents-empty', route: '/documents' },
    { name: 'document-accesses-empty', route: '/document-accesses' },
    { name: 'alerts-empty', route: '/alerts' },
    { name: 'nearby-denied', route: '/nearby' },
    { name: 'inbox-empty', route: '/inbox' },
  ],
  'new-member': [
    { name: 'feed-empty', route: '/offers' },
    { name: 'schedule-empty', route: '/schedule' },
    { name: 'my-hours-empty', route: '/my-hours' },
    { name: 'nearby-empty', route: '/nearby' },
    {
      name: 'calendar-link',
      route: '/calendar-subscription',
      getPresses: ({ schedule }) => [schedule.calendar.create],
    },
  ],
  'booking-member': [
    { name: 'offer-booking', ...instantOffer, getPresses: ({ offers }) => [offers.apply.action] },
    {
      name: 'offer-booked',
      ...instantOffer,
      getPresses: ({ offers }) => [offers.apply.action, offers.booking.confirm],
    },
  ],
};
