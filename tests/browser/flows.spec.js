import acceptance from '../flows/acceptance';
import layers from '../flows/layers';
import lists from '../flows/lists';
import practice from '../flows/practice';
import pro from '../flows/pro';
import settings from '../flows/settings';
import stage from '../flows/stage';
import storage from '../flows/storage';
import {browserFlow} from './browserFlow';
import {test} from './serveBuild';

const GROUPS = {
  acceptance,
  stage,
  layers,
  practice,
  lists,
  pro,
  settings,
  storage,
};

for (const [group, flows] of Object.entries(GROUPS)) {
  test.describe(group, () => flows(browserFlow));
}
