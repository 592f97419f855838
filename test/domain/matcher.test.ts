import { createMatcher } from '../../src/domain/matching/matcher';

const app = (label, more = {}) => ({
  label,
  latinLabel: null,
  alias: null,
  opens: 0,
  isShortcut: false,
  hidden: false,
  ...more,
});

const rank = (items, query, limit = 6) =>
  createMatcher(items.map((item) => (typeof item === 'string' ? app(item) : item)))
    .rank(query, limit)
    .map(({ item, tier }) => `${item.label}: ${tier}`);

describe('order', () => {
  test('alias, whole label, prefix, word, loose, whatever the opens', () => {
    const apps = [
      app('Mountain Path', { opens: 50 }),
      app('Google Maps', { opens: 40 }),
      app('Waze', { alias: 'mapper', opens: 35 }),
      app('Mapy', { opens: 30 }),
      app('Map', { opens: 20 }),
      app('OsmAnd', { alias: 'map' }),
    ];
    expect(rank(apps, 'map')).toEqual([
      'OsmAnd: alias',
      'Map: whole',
      'Mapy: prefix',
      'Google Maps: word',
      'Waze: word',
      'Mountain Path: loose',
    ]);
  });

  test('ties go to more opens, then the shorter label, then the alphabet', () => {
    expect(rank(['Calm', 'Calendar', 'Call', app('Calculator', { opens: 1 })], 'cal')).toEqual([
      'Calculator: prefix',
      'Call: prefix',
      'Calm: prefix',
      'Calendar: prefix',
    ]);
  });

  test('a prefix beats a much-used app that only holds the letters', () => {
    expect(rank([app('YouTube', { opens: 99 }), 'Tubular'], 'tub')[0]).toBe('Tubular: prefix');
    expect(rank([app('Calendar', { opens: 99 }), 'Calculator'], 'calc')).toEqual([
      'Calculator: prefix',
    ]);
  });

  test('a label that matches as typed beats one that needs folding', () => {
    const apps = [app('Météo', { opens: 9 }), app('Meteo', { opens: 5 })];
    expect(rank(apps, 'Met')[0]).toBe('Meteo: prefix');
    expect(rank(['Meteo', 'Météo'], 'mét')[0]).toBe('Météo: prefix');
    expect(rank(['Disney', 'Disney+'], 'disney+')[0]).toBe('Disney+: whole');
  });

  test('an invisible character costs a label nothing', () => {
    const apps = ['Wallet', app('\u200eWhatsApp', { opens: 9 })];
    expect(rank(apps, 'w')[0]).toBe('\u200eWhatsApp: prefix');
  });

  test('the limit cuts the list, and may be endless', () => {
    const labels = Array.from({ length: 100 }, (_, n) => `Game ${n}`);
    expect(rank(labels, 'gm')).toHaveLength(6);
    expect(rank(labels, 'gm', Infinity)).toHaveLength(100);
    expect(rank(labels, 'gm', 0)).toEqual([]);
  });
});

describe('text as people type it', () => {
  test.each([
    ['Génération', 'generation', 'whole'],
    ['ČHMÚ', 'chmu', 'whole'],
    ['\u200eWhatsApp', 'whatsapp', 'whole'],
    ['Smart\u200bThings', 'smartthings', 'whole'],
    ['Maps', 'Maps ', 'whole'],
    ['F-Droid', 'f-droid', 'whole'],
    ['F-Droid', 'fdroid', 'whole'],
    ['F-Droid', 'fd', 'prefix'],
    ['Call of Duty', 'call of d', 'prefix'],
    ['Google Play Store', 'play st', 'word'],
    ['🎵', '🎵', 'whole'],
    ['+++', '+', 'prefix'],
    ['카카오톡', '캌', 'prefix'],
  ])('%j is found by %j', (label, query, tier) => {
    expect(rank(['Files', 'Gmail', 'Chrome', label], query)[0]).toBe(`${label}: ${tier}`);
  });

  test.each(['i', 'İ', 'I', 'ı'])('%s begins both İstanbul and Instagram', (letter) => {
    const labels = ['İstanbul', 'Instagram'];
    expect(rank(labels, letter).sort()).toEqual(['Instagram: prefix', 'İstanbul: prefix']);
    expect(rank(labels, `${letter}st`)[0]).toBe('İstanbul: prefix');
    expect(rank(labels, `${letter}ns`)[0]).toBe('Instagram: prefix');
  });

  test.each(['', '  ', '\u200b', '.*', '(', 'm'.repeat(2000)])(
    'nothing matches text %#',
    (query) => {
      expect(rank(['Maps', '', ' '], query)).toEqual([]);
    },
  );
});

describe('slips', () => {
  test.each(['xale', 'csle', 'cake', 'calw', 'acle', 'clae', 'cael', 'calnedar', 'calendat'])(
    '%s finds Calendar',
    (query) => expect(rank(['Calendar'], query)).toEqual(['Calendar: loose']),
  );

  test.each([
    ['xal', 'three letters'],
    ['pale', 'a distant key'],
    ['xsle', 'two slips'],
    ['calendarr', 'a letter too many'],
  ])('%s does not: %s', (query) => expect(rank(['Calendar'], query)).toEqual([]));

  test('slips and subsequences are ranked together', () => {
    expect(rank(['Maps', app('Compass', { opens: 1 })], 'mpas')[0]).toBe('Compass: loose');
    expect(rank(['Compass', app('Maps', { opens: 1 })], 'mpas')[0]).toBe('Maps: loose');
  });

  test('a slip in a later word counts when no label begins that way', () => {
    const googleMaps = app('Google Maps', { opens: 9 });
    expect(rank([googleMaps], 'mpas')).toEqual(['Google Maps: loose']);
    expect(rank([googleMaps, 'Maps.me'], 'mpas')).toEqual(['Maps.me: loose']);
  });
});

test('a hidden app answers only to its whole label or exact alias', () => {
  const apps = [app('Instagram Lite', { hidden: true, alias: 'gram' })];
  expect(rank(apps, 'instagram lite')).toEqual(['Instagram Lite: whole']);
  expect(rank(apps, 'gram')).toEqual(['Instagram Lite: alias']);
  for (const query of ['i', 'insta', 'lite', 'gra', 'igl', 'instagram litr']) {
    expect(rank(apps, query)).toEqual([]);
  }
});

describe('shortcuts', () => {
  const home = app('Maps Home', { isShortcut: true, opens: 99 });

  test('rank below firm matches of apps, and above loose ones', () => {
    expect(rank([home, 'Organic Maps', 'Mail Apps'], 'maps')).toEqual([
      'Organic Maps: word',
      'Maps Home: prefix',
      'Mail Apps: loose',
    ]);
    expect(rank([home, 'Mail Apps'], 'mps')).toEqual(['Mail Apps: loose', 'Maps Home: loose']);
  });

  test('come first by an alias of their own', () => {
    expect(rank(['Home', { ...home, alias: 'home' }], 'home')[0]).toBe('Maps Home: alias');
  });
});

test.each([
  ['foto', 'Фото: whole'],
  ['фо', 'Фото: prefix'],
  ['weixin', '微信: whole'],
  ['wx', '微信: word'],
  ['信', '微信: loose'],
])('%s is matched across scripts', (query, best) => {
  const apps = [app('Фото', { latinLabel: 'Foto' }), app('微信', { latinLabel: 'wēi xìn' })];
  expect(rank([...apps, 'Fotor', app('Webex', { opens: 9 })], query)[0]).toBe(best);
});

test('two apps with one label are both listed', () => {
  const cameras = [app('Camera', { id: 1 }), app('Camera', { id: 2 })];
  expect(
    createMatcher(cameras)
      .rank('cam', 6)
      .map(({ item }) => item),
  ).toEqual(cameras);
});

test('a matcher built from the last one knows new labels, Latin forms and aliases', () => {
  const before = createMatcher([app('Clock', { alias: 'wake' }), app('Фото')]);
  const after = createMatcher(
    [app('Uhr', { alias: 'wake' }), app('Фото', { latinLabel: 'Foto' })],
    before,
  );
  const best = (matcher, query) => matcher.rank(query, 1)[0]?.item.label;
  expect(['uhr', 'wake', 'foto', 'clock'].map((query) => best(after, query))).toEqual([
    'Uhr',
    'Uhr',
    'Фото',
    undefined,
  ]);
  expect(best(before, 'clock')).toBe('Clock');
});
