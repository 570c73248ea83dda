export const navigation = {
  offers: 'Offers',
  schedule: 'Schedule',
  networks: 'Networks',
  profile: 'Profile',
  team: 'Team',
  hours: 'Hours',
  institution: 'Institution',
  labelWithCount: '{{label}}, {{count}} to review',
};
