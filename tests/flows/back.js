// Android's back button, and a browser's Back.
export default flow => {
  flow('Back closes each screen and dialog over the Stage', async app => {
    await app.launch();
    for (const id of [
      'open-note',
      'open-practice',
      'open-share',
      'add-layer',
    ]) {
      await app.tap(id);
      await app.shows('close');
      await app.back();
      await app.lacks('close');
      await app.shows('stage');
    }
  });

  flow('Back undoes one step at a time, down to the Stage', async app => {
    await app.launch();
    await app.tap('tab-settings', 'settings-pro', 'open-privacy');
    await app.shows('backdrop');
    await app.back();
    await app.lacks('backdrop');
    await app.shows('buy-lifetime');
    await app.back();
    await app.shows('settings-pro');
    await app.back();
    await app.shows('stage');
  });

  flow('after a purchase, Back leads to what was locked', async app => {
    await app.launch();
    await app.tap('tab-library', 'theme-food', 'phrase-hungry', 'buy-lifetime');
    await app.shows('pro-done');
    await app.back();
    await app.reads('token-en-1', 'hungry');
  });
};
