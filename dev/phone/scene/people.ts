import { VOTE_INTERVAL_MS } from './ballot-signal';
import type { Painter } from './painter';

export interface Person {
  skin: string;
  hair: string;
  top: string;
  /** The color of a sari. A person without one wears trousers. */
  sari?: string;
}

const VOTERS: Person[] = [
  { skin: '#b9794e', hair: '#241a17', top: '#f2c14e', sari: '#c8475a' },
  { skin: '#9a6240', hair: '#241a17', top: '#4f86c6' },
  { skin: '#c98d62', hair: '#c9c5bf', top: '#f4ede0', sari: '#6b4e9b' },
  { skin: '#b9794e', hair: '#8d8983', top: '#e28b45' },
];

const FLOOR_Y = 612;
const TROUSERS_COLOR = '#39404f';

/** A voter's path: in, to the officials' table, behind the compartment for the vote, and out. */
const WAYPOINTS = [
  { atVote: 0, x: -80 },
  { atVote: 0.6, x: 440 },
  { atVote: 1, x: 440 },
  { atVote: 1.75, x: 1080 },
  { atVote: 2.25, x: 1080 },
  { atVote: 2.6, x: 1380 },
];

export function drawVoters(painter: Painter, timeMs: number): void {
  VOTERS.forEach((voter, index) => {
    const progress = (timeMs / VOTE_INTERVAL_MS + index) % VOTERS.length;
    const from = WAYPOINTS.findLast(({ atVote }) => atVote <= progress);
    const to = WAYPOINTS.find(({ atVote }) => atVote > progress);
    if (!from || !to) return;

    const ratio = (progress - from.atVote) / (to.atVote - from.atVote);
    const distance = ratio * (to.x - from.x);
    drawVoter(painter, voter, from.x + distance, 22 * Math.sin((distance * Math.PI) / 80));
  });
}

export function drawHead(painter: Painter, person: Person, x: number, y: number): void {
  if (person.sari) painter.fillEllipse(person.hair, x - 25, y + 4, 13);
  painter.fillBox(person.skin, x - 8, y + 16, 16, 20, 6);
  painter.fillEllipse(person.hair, x - 2, y - 5, 25);
  painter.fillEllipse(person.skin, x + 2, y + 4, 20, 22);
}

function drawVoter(painter: Painter, voter: Person, x: number, stride: number): void {
  const hipY = FLOOR_Y - 132;
  const shoulderY = hipY - 100;
  painter.fillEllipse('rgb(0 0 0 / 14%)', x, FLOOR_Y + 6, 52, 9);
  for (const footX of [x + stride + 6, x - stride - 6]) {
    painter.drawLine(voter.sari ?? TROUSERS_COLOR, 26, x, hipY, footX, FLOOR_Y - 16);
    painter.fillBox('#3a2a22', footX - 13, FLOOR_Y - 8, 36, 12, 6);
  }
  painter.fillBox(voter.top, x - 30, shoulderY, 60, 118, 22);
  if (voter.sari) {
    const hemY = FLOOR_Y - 10;
    painter.fillPolygon(
      voter.sari,
      [x - 30, hipY - 10],
      [x + 30, hipY - 10],
      [x + 42, hemY],
      [x - 42, hemY],
    );
    painter.drawLine(voter.sari, 28, x - 16, shoulderY + 14, x + 16, hipY - 6);
  }
  painter.drawLine(voter.skin, 15, x - 4, shoulderY + 40, x - stride, hipY + 6);
  painter.drawLine(voter.top, 21, x - 4, shoulderY + 20, x - 4 - stride / 8, shoulderY + 46);
  drawHead(painter, voter, x, shoulderY - 30);
}
