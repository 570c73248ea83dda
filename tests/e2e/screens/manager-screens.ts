import { findMembership, findOffer, findTimesheet } from './find-ids';
import { allStates, queryStates, type Screen, type ScreensByAccount } from './screen';

const findContestedOffer = findOffer((offer) => offer.waitingCount === 3, 'open');
const applicants = { route: '/manager/offer/[id]', findId: findContestedOffer };
const request = { route: '/manager/member/[id]', findId: findMembership('pending') };
const timesheet = { route: '/timesheet/[id]', findId: findTimesheet };

const seededManagerScreens: Screen[] = [
  { name: 'offers', route: '/manager/offers', states: allStates },
  { name: 'new-offer', route: '/manager/offer/new', states: allStates },
  {
    name: 'new-offer-recent',
    route: '/manager/offer/new',
    getPresses: () => ['Intensive care'],
    hasUnsavedChanges: true,
  },
  {
    name: 'new-offer-repeat',
    route: '/manager/offer/new',
    getPresses: ({ managerOffers: { form } }) => [form.moreWithRepeat, form.repeatHint],
    hasUnsavedChanges: true,
  },
  {
    name: 'new-offer-errors',
    route: '/manager/offer/new',
    getPresses: ({ managerOffers }) => [managerOffers.publish],
  },
  { name: 'applicants', ...applicants, states: [...allStates, 'scrolled'] },
  { name: 'applicants-menu', ...applicants, getPresses: ({ common }) => [common.moreActions] },
  {
    name: 'applicants-warning',
    ...applicants,
    getPresses: ({ managerOffers }) => [`${managerOffers.select.action} Thomas`],
  },
  { name: 'draft', route: '/manager/offer/[id]', findId: findOffer(() => true, 'draft') },
  {
    name: 'edit-offer',
    route: '/manager/offer/[id]/edit',
    findId: findContestedOffer,
    states: queryStates,
  },
  { name: 'team', route: '/manager/team', states: allStates },
  { name: 'request', ...request, states: allStates },
  { name: 'request-refuse', ...request, getPresses: ({ team }) => [team.refuse.action] },
  { name: 'member', route: '/manager/member/[id]', findId: findMembership('accepted') },
  { name: 'hours', route: '/manager/hours', states: [...allStates, 'scrolled'] },
  { name: 'timesheet', ...timesheet, states: ['offline', 'long-names'] },
  { name: 'institution', route: '/manager/institution', states: allStates },
  { name: 'institution-edit', route: '/manager/institution-edit', states: queryStates },
  { name: 'co-managers', route: '/manager/co-managers', states: allStates },
  { name: 'inbox', route: '/inbox' },
  { name: 'settings', route: '/settings' },
];

export const managerScreens: ScreensByAccount = {
  manager: seededManagerScreens,
  'setup-manager': [
    { name: 'setup', route: '/manager/setup', states: ['offline', 'scrolled'] },
    { name: 'invitation', route: '/manager/invitation', states: ['offline'] },
  ],
  'new-manager': [
    { name: 'offers-empty', route: '/manager/offers' },
    { name: 'team-empty', route: '/manager/team' },
    { name: 'hours-empty', route: '/manager/hours' },
    {
      name: 'invitation-code',
      route: '/manager/co-managers',
      getPresses: ({ institution }) => [institution.managers.invite],
    },
  ],
  'suspended-manager': [
    { name: 'offers', route: '/manager/offers' },
    { name: 'team', route: '/manager/team' },
    { name: 'hours', route: '/manager/hours' },
    { name: 'institution', route: '/manager/institution' },
  ],
};
