import acceptance from '../flows/acceptance';
import back from '../flows/back';
import doubleTaps from '../flows/doubleTaps';
import layers from '../flows/layers';
import lessons from '../flows/lessons';
import lists from '../flows/lists';
import practice from '../flows/practice';
import pro from '../flows/pro';
import settings from '../flows/settings';
import stage from '../flows/stage';
import storage from '../flows/storage';
import streak from '../flows/streak';
import {browserFlow} from './browserFlow';
import {test} from './serveBuild';

const GROUPS = {
  acceptance,
  stage,
  layers,
  lessons,
  practice,
  lists,
  pro,
  settings,
  storage,
  streak,
  doubleTaps,
  back,
};

for (const [group, flows] of Object.entries(GROUPS)) {
  test.describe(group, () => flows(browserFlow));
}
