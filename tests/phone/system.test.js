import {daysOn} from '../support/storedData';
import {phoneFlow as flow} from './phoneFlow';

flow(
  'after a flight the streak takes its date from the new time zone',
  async app => {
    await app.launch({}, {now: '2026-06-15T16:00:00Z'});
    global.phone.timeZone = 'Asia/Tokyo';
    await app.returnAt('2026-06-15T16:05:00Z');
    await app.stores('streak', daysOn('2026-06-15', '2026-06-16'));
  },
);

flow('a time zone without a standard name still gives a date', async app => {
  await app.launch({}, {timeZone: 'GMT+01:00'});
  await app.stores('streak', daysOn('2026-06-15'));
});

flow(
  'at twice the text size, capped text caps its line height too',
  async app => {
    await app.launch({}, {window: {fontScale: 2}});
    const label = app.ui().screen.getByText('Library');
    expect(label.props.allowFontScaling).toBe(false);
    expect(app.styleOf(label)).toMatchObject({
      fontSize: 12 * 1.15,
      lineHeight: 19,
    });
  },
);

flow('a control is spoken in the language of its label', async app => {
  const expectSpoken = (id, accessibilityLanguage, accessibilityLabel) =>
    expect(app.ui().screen.getByTestId(id).props).toMatchObject({
      accessibilityLanguage,
      accessibilityLabel,
    });
  await app.launch({settings: {baseLang: 'tr'}});
  await app.tap(
    'open-practice',
    'bank-1',
    'bank-0',
    'bank-2',
    'bank-3',
    'check',
  );
  expectSpoken('slot-0', 'es', 'un');
  expectSpoken('target-ja', 'ja', '日本語');
  await app.tap('close', 'tab-library', 'theme-food');
  expectSpoken('phrase-hungry', 'tr', 'Acıktım.');
});

flow('the search field keeps its font when Japanese is typed', async app => {
  const font = () => app.styleOf(app.drawn('search-field')).fontFamily;
  await app.launch();
  await app.tap('tab-library');
  const before = font();
  await app.type('search-field', 'ぱ');
  expect([before, font()]).toEqual(['Nunito-SemiBold', 'Nunito-SemiBold']);
});

flow(
  'a failed capture is reported, leaves no photo and can be tried again',
  async app => {
    await app.launch({}, {faults: {failsCapture: true}});
    await app.tap('open-share');
    for (const action of ['save-card', 'share-card']) {
      await app.tap(action);
      await app.says('The image could not be made.');
    }
    expect(global.phone).toMatchObject({photos: [], shared: []});
    await app.setFaults({});
    await app.tap('save-card');
    await app.says('Saved to your photos.');
  },
);

flow(
  'a share sheet that does not open is reported, and saving still works',
  async app => {
    await app.launch({}, {faults: {refusesSharing: true}});
    await app.tap('open-share', 'share-card');
    await app.says('Sharing could not be opened.');
    await app.tap('save-card');
    await app.says('Saved to your photos.');
  },
);

flow(
  'quick taps from one practice chip to its neighbour all count',
  async app => {
    await app.launch();
    await app.tap('open-practice');
    await app.doubleTap('bank-0', 'bank-1');
    await app.hasLabel('slot-1', 'un');
  },
);
