import {phoneFlow as flow} from '../phoneFlow';

flow('the three-button bar follows the app’s theme', async app => {
  await app.launch();
  expect(global.phone.navigationBarIcons).toBe('dark');
  await app.tap('tab-settings', 'theme-mode-dark');
  expect(global.phone.navigationBarIcons).toBe('light');
});

for (const [apiLevel, photoPrompts] of [
  [29, 1],
  [30, 0],
]) {
  flow(
    `at API level ${apiLevel}, saving a card prompts ${photoPrompts} times`,
    async app => {
      await app.launch();
      jest
        .spyOn(require('react-native').Platform, 'Version', 'get')
        .mockReturnValue(apiLevel);
      await app.tap('open-share', 'save-card');
      await app.says('Saved to your photos.');
      expect(global.phone.photoPrompts).toBe(photoPrompts);
    },
  );
}

flow('on the Stage, the back button leaves the app', async app => {
  await app.launch();
  const exitApp = jest
    .spyOn(require('react-native').BackHandler, 'exitApp')
    .mockImplementation(() => {});
  await app.tap('open-note');
  await app.back();
  expect(exitApp).not.toHaveBeenCalled();
  await app.back();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
