import { backup } from './backup';
import { billing } from './billing';
import { common } from './common';
import { history } from './history';
import { home } from './home';
import { legal } from './legal';
import { library } from './library';
import { meals } from './meals';
import { movements } from './movements';
import { plans } from './plans';
import { profile } from './profile';
import { reading } from './reading';
import { results } from './results';
import { review } from './review';
import { session } from './session';
import { settings } from './settings';
import { sharing } from './sharing';
import { warmup } from './warmup';

export const en = {
  backup,
  billing,
  common,
  history,
  home,
  legal,
  library,
  meals,
  movements,
  plans,
  profile,
  reading,
  results,
  review,
  session,
  settings,
  sharing,
  warmup,
};
