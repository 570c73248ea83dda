/**
 * The signed-in routes, by the group that may open them. The groups have no layout of their own:
 * in nested stacks, returning to a tab from the inbox would mount a second tab navigator.
 */
export const protectedRoutes = {
  professional: [
    '(professional)/(tabs)',
    '(professional)/alerts',
    '(professional)/calendar-subscription',
    '(professional)/document-accesses',
    '(professional)/documents',
    '(professional)/join',
    '(professional)/my-hours',
    '(professional)/nearby',
    '(professional)/network/[id]',
    '(professional)/offer/[id]',
    '(professional)/profile-edit',
    '(professional)/profile-setup',
  ],
  manager: [
    '(manager)/manager/(tabs)',
    '(manager)/manager/co-managers',
    '(manager)/manager/institution-edit',
    '(manager)/manager/invitation',
    '(manager)/manager/member/[id]',
    '(manager)/manager/offer/[id]/edit',
    '(manager)/manager/offer/[id]/index',
    '(manager)/manager/offer/new',
    '(manager)/manager/setup',
  ],
  account: [
    '(account)/change-password',
    '(account)/document/[id]',
    '(account)/inbox',
    '(account)/settings',
    '(account)/timesheet/[id]',
  ],
};
