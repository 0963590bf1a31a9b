import {favouritesOf} from '../support/storedData';
import {browserFlow as flow} from './browserFlow';

flow(
  'a list that shrinks before its rows are measured raises no error',
  async app => {
    await app.launch({
      favourites: favouritesOf('thanks', 'no-meat', 'raining'),
    });
    await app.tap('tab-favourites');
    await app.byId('unstar-thanks').evaluate(async star => {
      // Rows are measured in a timer after the frame that resized them.
      for (const row of document.querySelectorAll('[data-testid^="phrase-"]')) {
        row.style.minHeight = '60px';
      }
      await new Promise(resolve => new ResizeObserver(resolve).observe(star));
      star.click();
    });
    await app.lists('phrase-', ['no-meat', 'raining']);
  },
);
