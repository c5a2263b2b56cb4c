import {
  formatElectionLine,
  formatFileNamePrefix,
  formatTimestamp,
  FRAME_SIZES,
  getOverlayLayout,
} from '../../../src/setup/overlay';

const ELECTION = {
  state: 'Kerala',
  district: 'Wayanad',
  acNumber: '45',
  psNumber: '112',
  psSuffix: '',
  overlayEnabled: true,
};

test('left-to-right names give a line with no hidden character', () => {
  expect(formatElectionLine(ELECTION)).toBe('Kerala · Wayanad · AC 45 · PS 112');
});

test('an Urdu name is isolated from the rest of the line', () => {
  expect(formatElectionLine({ ...ELECTION, district: 'سرینگر' })).toBe(
    'Kerala · \u2068سرینگر\u2069 · AC 45 · PS 112',
  );
});

test('the suffix of an auxiliary booth follows its PS number', () => {
  const election = { ...ELECTION, acNumber: '16', psNumber: '107', psSuffix: 'A' };
  expect(formatElectionLine(election)).toMatch(/PS 107A$/);
  expect(formatFileNamePrefix(election)).toBe('AC16_PS107A');
});

test('the timestamp is local time on the 24-hour clock', () => {
  expect(formatTimestamp(new Date(2026, 3, 9, 17, 5, 7))).toBe('2026-04-09 17:05:07');
});

test('turning the overlay off removes only the election line', () => {
  expect(getOverlayLayout({ ...ELECTION, overlayEnabled: false }, '720p')).toEqual({
    ...getOverlayLayout(ELECTION, '720p'),
    electionLine: null,
  });
});

test.each(['720p', '1080p'] as const)('at %s the widest boxes fit side by side', (resolution) => {
  const { timestampBox, electionBox } = getOverlayLayout(ELECTION, resolution);
  const getRightEdge = (box: typeof electionBox) => box.x + box.maxTextWidth + 2 * box.padding;
  expect(getRightEdge(timestampBox)).toBeLessThan(electionBox.x);
  expect(getRightEdge(electionBox)).toBeLessThan(FRAME_SIZES[resolution].width);
  expect(electionBox.y + electionBox.height).toBeLessThan(FRAME_SIZES[resolution].height);
});
