import {clock} from './clock';
import {common} from './common';
import {format} from './format';
import {manual} from './manual';
import {signoff} from './signoff';

export const es = {clock, common, format, manual, signoff};
