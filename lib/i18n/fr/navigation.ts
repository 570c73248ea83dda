import type { navigation as en } from '../en/navigation';

export const navigation: typeof en = {
  offers: 'Offres',
  schedule: 'Planning',
  networks: 'Réseaux',
  profile: 'Profil',
  team: 'Équipe',
  hours: 'Heures',
  institution: 'Établissement',
  labelWithCount: '{{label}}, {{count}} à traiter',
};
