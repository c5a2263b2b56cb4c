import { type } from 'arktype';
import * as fc from 'fast-check';

import { setupSchema } from '../../../src/setup/setup-schema';
import { countNameCharacters } from '../../../src/setup/validation';
import { SETUP_INPUT } from '../../support/fake-application';

const parseSetup = (changes: object) => setupSchema.assert({ ...SETUP_INPUT, ...changes });

function findErrors(changes: object) {
  const result = setupSchema({ ...SETUP_INPUT, ...changes });
  const issues = result instanceof type.errors ? result.issues : [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  ['serverUrl', 'RTMP://Ingest.Example/live/', 'rtmp://ingest.example/live'],
  ['serverUrl', 'rtmp://ingest.\u200Bexample/li\u00ADve', 'rtmp://ingest.example/live'],
  ['serverUrl', 'rtmp://१९२.०.२.७:१९३५/Live', 'rtmp://192.0.2.7:1935/Live'],
  ['password', 'Pass  word\u200B४/', 'Pass  word\u200B४/'],
  ['state', 'Tamil\u00A0 \nNadu', 'Tamil Nadu'],
  ['district', 'കണ്ണൂര്\u200D', 'കണ്ണൂര്\u200D'],
  ['acNumber', '0045', '45'],
  ['psSuffix', 'a', 'A'],
])('%s %j is saved as %j', (field, text, expected) => {
  expect(parseSetup({ [field]: text })).toHaveProperty(field, expected);
});

test.each([
  ['serverUrl', '', 'required'],
  ['serverUrl', 'http://x', 'urlScheme'],
  ['streamKey', ' \u200B\n', 'required'],
  ['streamKey', 'first\nsecond', 'invalidCharacter'],
  ['state', '\u200D', 'required'],
  ['district', 'x'.repeat(41), 'nameTooLong'],
  ['acNumber', '', 'required'],
  ['acNumber', '12345', 'numberFormat'],
  ['acNumber', '4 5', 'numberFormat'],
  ['acNumber', '-4', 'numberFormat'],
  ['psNumber', '107A', 'psNumberHasSuffix'],
  ['psSuffix', '/A', 'suffixFormat'],
])('%s %j is refused with %s', (field, text, code) => {
  expect(findErrors({ [field]: text })).toEqual({ [field]: code });
});

test.each(['serverUrl', 'streamKey', 'username', 'password', 'state'])(
  'a megabyte in %s is refused as too long',
  (field) => {
    expect(findErrors({ [field]: `rtmp://a/${'/ '.repeat(500_000)}x` })).toEqual({
      [field]: 'tooLong',
    });
  },
);

test('an SRT stream id is limited in bytes, not characters', () => {
  expect(findErrors({ serverUrl: 'srt://ingest.example:1', streamKey: 'क'.repeat(170) })).toEqual({
    streamKey: 'srtStreamIdTooLong',
  });
});

test('all invalid fields are reported together', () => {
  expect(Object.keys(findErrors({ serverUrl: 'x', state: '', psNumber: '' }))).toHaveLength(3);
});

test('a consonant with its vowel sign counts as one character', () => {
  expect(countNameCharacters(' திருச்சி ')).toBe(4);
});

test('a name of 40 characters is accepted whatever its length in code points', () => {
  expect(findErrors({ district: 'கி'.repeat(40) })).toEqual({});
});

test('with streaming off, the URL and the key may be empty', () => {
  expect(findErrors({ streamingEnabled: false, serverUrl: '', streamKey: '' })).toEqual({});
});

test('with streaming off, a URL that is filled in must be valid', () => {
  expect(findErrors({ streamingEnabled: false, serverUrl: 'x' })).toEqual({
    serverUrl: 'urlScheme',
  });
});

test('spaces, line ends and invisible characters around any value change nothing', () => {
  const padding = fc.string({ unit: fc.constantFrom(...' \t\r\n\u00A0\u200B\u200E\u202C\uFEFF') });
  const textFields = Object.entries(SETUP_INPUT).filter(
    ([field, value]) => typeof value === 'string' && field !== 'storageTarget',
  );
  const property = fc.property(
    fc.constantFrom(...textFields),
    padding,
    padding,
    ([field, value], before, after) => {
      expect(parseSetup({ [field]: before + value + after })).toEqual(SETUP_INPUT);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a number that ICU writes in any Indian script is saved in ASCII digits', () => {
  const scripts = 'arabext beng deva gujr guru knda mlym mtei olck orya tamldec telu'.split(' ');
  const property = fc.property(fc.constantFrom(...scripts), fc.nat(9999), (script, value) => {
    const psNumber = value.toLocaleString(`en-u-nu-${script}`, { useGrouping: false });
    expect(parseSetup({ psNumber }).psNumber).toBe(String(value));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
