import {clock} from './clock';
import {common} from './common';
import {format} from './format';
import {history} from './history';
import {hours} from './hours';
import {launch} from './launch';
import {manual} from './manual';
import {outcomes} from './outcomes';
import {schedule} from './schedule';
import {settings} from './settings';
import {signIn} from './signIn';
import {signoff} from './signoff';
import {sync} from './sync';
import {tabs} from './tabs';
import {visit} from './visit';

export const es = {
  clock,
  common,
  format,
  history,
  hours,
  launch,
  manual,
  outcomes,
  schedule,
  settings,
  signIn,
  signoff,
  sync,
  tabs,
  visit,
};
