import account from './account.json';
import common from './common.json';
import explore from './explore.json';
import map from './map.json';
import places from './places.json';

export default {
  ...account,
  ...common,
  ...explore,
  ...map,
  ...places,
};
