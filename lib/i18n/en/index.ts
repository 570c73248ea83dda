import { auth } from './auth';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { inbox } from './inbox';
import { institution } from './institution';
import { managerOffers } from './manager-offers';
import { navigation } from './navigation';
import { networks } from './networks';
import { offers } from './offers';
import { profile } from './profile';
import { schedule } from './schedule';
import { settings } from './settings';
import { team } from './team';
import { timeOff } from './time-off';
import { timesheets } from './timesheets';

export const en = {
  auth,
  common,
  documents,
  errors,
  inbox,
  institution,
  managerOffers,
  navigation,
  networks,
  offers,
  profile,
  schedule,
  settings,
  team,
  timeOff,
  timesheets,
};
