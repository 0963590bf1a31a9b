import {favouritesOf, LIFETIME} from '../support/storedData';

// `doubleTap` takes a control, and the one that its first tap puts in its place.
export default flow => {
  flow('a double tap on Reset progress only asks', async app => {
    await app.launch({favourites: favouritesOf('thanks')});
    await app.tap('tab-settings');
    for (const beneath of ['confirm-reset', 'backdrop']) {
      await app.doubleTap('reset', beneath);
      await app.shows('confirm-reset');
      await app.tap('close');
    }
    await app.stores('favourites', favouritesOf('thanks'));
  });

  flow('a double tap on a cross spares the star beneath', async app => {
    await app.launch({favourites: favouritesOf('coffee-please')});
    for (const screen of ['open-note', 'open-share']) {
      await app.tap(screen);
      await app.doubleTap('close', 'star');
      await app.hasLabel('star', 'Remove from Favourites');
    }
  });

  flow('a double tap on a star in Favourites removes one', async app => {
    await app.launch({
      favourites: favouritesOf('no-meat', 'thanks', 'raining'),
    });
    await app.tap('tab-favourites');
    await app.doubleTap('unstar-no-meat', 'unstar-thanks');
    await app.lists('phrase-', ['thanks', 'raining']);
  });

  flow('a double tap on a locked phrase buys nothing', async app => {
    await app.launch();
    await app.tap('tab-library', 'theme-food');
    await app.doubleTap('phrase-hungry', 'buy-subscription');
    await app.shows('buy-subscription');
    app.expect(await app.stored('entitlement')).toBeUndefined();
  });

  flow('a double tap on Check leaves the result on show', async app => {
    await app.launch();
    await app.tap('open-practice', 'bank-0', 'bank-1', 'bank-2', 'bank-3');
    await app.doubleTap('check', 'leave-practice');
    await app.shows('leave-practice');
    await app.stores('attempts', {attempts: [{correct: true}]});
  });

  flow('a double tap on Continue ends on the Stage', async app => {
    await app.launch({settings: null});
    await app.doubleTap('onboarding-continue', 'tab-library');
    await app.shows('stage');
  });

  flow('a double tap turns a toggle once', async app => {
    await app.launch();
    await app.doubleTap('star');
    await app.hasLabel('star', 'Remove from Favourites');
    await app.tap('tab-library');
    await app.doubleTap('theme-food');
    await app.shows('phrase-no-meat');
  });

  flow('quick taps on Next all count', async app => {
    await app.launch({entitlement: LIFETIME});
    await app.doubleTap('next');
    await app.reads('place-in-theme', '3 / 34');
  });
};
