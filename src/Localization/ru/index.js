import account from './account.json';
import buses from './buses.json';
import common from './common.json';
import community from './community.json';
import currencies from './currencies.json';
import emergency from './emergency.json';
import explore from './explore.json';
import language from './language.json';
import listings from './listings.json';
import map from './map.json';
import messages from './messages.json';
import money from './money.json';
import phone from './phone.json';
import places from './places.json';
import plan from './plan.json';
import posts from './posts.json';
import questions from './questions.json';
import reviews from './reviews.json';
import rides from './rides.json';
import trails from './trails.json';
import weather from './weather.json';

export default {
  ...account,
  ...buses,
  ...common,
  ...community,
  ...currencies,
  ...emergency,
  ...explore,
  ...language,
  ...listings,
  ...map,
  ...messages,
  ...money,
  ...phone,
  ...places,
  ...plan,
  ...posts,
  ...questions,
  ...reviews,
  ...rides,
  ...trails,
  ...weather,
};
