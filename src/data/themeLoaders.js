// One lazy require for each theme, so that the Stage evaluates only its own.
export const THEME_LOADERS = {
  food: () => require('./phrases/food.json'),
  travel: () => require('./phrases/travel.json'),
  work: () => require('./phrases/work.json'),
  feelings: () => require('./phrases/feelings.json'),
  'small-talk': () => require('./phrases/small-talk.json'),
  health: () => require('./phrases/health.json'),
  'false-friends': () => require('./phrases/false-friends.json'),
  greetings: () => require('./phrases/greetings.json'),
  directions: () => require('./phrases/directions.json'),
  hotel: () => require('./phrases/hotel.json'),
  shopping: () => require('./phrases/shopping.json'),
  time: () => require('./phrases/time.json'),
  weather: () => require('./phrases/weather.json'),
  family: () => require('./phrases/family.json'),
  home: () => require('./phrases/home.json'),
  emergencies: () => require('./phrases/emergencies.json'),
};
