import type { Painter } from './painter';
import { drawHead, type Person } from './people';

const WOOD_COLOR = '#7a5236';
const BUNTING_COLORS = ['#e6b655', '#d98a94', '#7fa8d0'];

const OFFICIALS: Person[] = [
  { skin: '#b9794e', hair: '#241a17', top: '#f7f4ec' },
  { skin: '#c98d62', hair: '#241a17', top: '#2f8f83', sari: '#2f8f83' },
  { skin: '#9a6240', hair: '#77736e', top: '#c9b27c' },
];

/** Draws the parts of the polling room that never move, in a 1280 × 720 space. */
export function drawRoom(painter: Painter): void {
  drawWallAndFloor(painter);
  drawWindow(painter);
  drawNotices(painter);
  drawOfficials(painter);
}

export function drawCompartment(painter: Painter): void {
  painter.fillEllipse('rgb(0 0 0 / 14%)', 1080, 640, 130, 12);
  painter.fillBox(WOOD_COLOR, 978, 520, 14, 120);
  painter.fillBox(WOOD_COLOR, 1168, 520, 14, 120);
  painter.fillBox('#8f6342', 962, 512, 236, 16, 4);
  painter.fillBox('#c3c8cc', 974, 366, 212, 146);
  painter.fillBox('#dfe3e6', 994, 360, 172, 152);
  painter.drawText('#2d4a73', 28, 1080, 432, 'VOTING');
  painter.drawText('#2d4a73', 19, 1080, 460, 'COMPARTMENT');
}

function drawWallAndFloor(painter: Painter): void {
  painter.fillBox('#f0e4c9', 0, 0, 1280, 360);
  painter.fillBox('#8db8ad', 0, 360, 1280, 130);
  painter.fillBox('#5f8f85', 0, 356, 1280, 8);
  painter.fillBox('#c49a76', 0, 490, 1280, 230);
  for (let x = -40; x <= 1320; x += 136) {
    painter.drawLine('#b58b68', 2, x, 490, 640 + (x - 640) * 1.7, 720);
  }
  for (const y of [535, 595, 675]) painter.drawLine('#b58b68', 2, 0, y, 1280, y);
  painter.fillBox('#4f776e', 0, 480, 1280, 12);
  for (let x = 0; x < 1280; x += 144) {
    BUNTING_COLORS.forEach((color, index) => {
      const left = x + index * 48;
      painter.fillPolygon(color, [left, 0], [left + 44, 0], [left + 22, 40]);
    });
  }
}

function drawWindow(painter: Painter): void {
  painter.fillBox('#3f7068', 84, 128, 252, 184, 4);
  painter.fillBox('#bfe2f2', 96, 140, 228, 160);
  painter.fillEllipse('#ffffff', 150, 182, 36, 12);
  painter.fillBox(WOOD_COLOR, 252, 240, 14, 50);
  painter.fillEllipse('#6fae6a', 258, 222, 52, 40);
  painter.fillBox('#9ccb84', 96, 278, 228, 22);
  for (const x of [153, 210, 267]) painter.drawLine('#3f7068', 5, x, 140, x, 300);
}

function drawNotices(painter: Painter): void {
  painter.fillBox(WOOD_COLOR, 430, 146, 400, 156, 6);
  painter.fillBox('#2f4a40', 440, 156, 380, 136);
  painter.drawText('#f5f1e6', 38, 630, 218, 'POLLING STATION');
  painter.drawText('#cfe0c8', 20, 630, 258, 'Test scene');

  painter.fillBox('#fffdf6', 872, 168, 92, 126, 2);
  painter.fillBox('#2d4a73', 872, 168, 92, 24, 2);
  for (const y of [210, 232, 254, 276]) {
    painter.fillEllipse('#e8883a', 888, y, 5);
    painter.drawLine('#b9b4a6', 4, 902, y, 950, y);
  }
}

function drawOfficials(painter: Painter): void {
  OFFICIALS.forEach((official, index) => {
    const x = 190 + index * 170;
    painter.fillBox(WOOD_COLOR, x - 44, 392, 88, 70, 8);
    painter.fillBox(official.top, x - 35, 378, 70, 100, 24);
    drawHead(painter, official, x, 348);
  });
  painter.fillEllipse('rgb(0 0 0 / 14%)', 370, 562, 300, 12);
  painter.fillBox('#2d4a73', 100, 456, 540, 104, 4);
  painter.fillBox('#3d5f8f', 92, 446, 556, 20, 4);
  painter.fillBox('#fffdf6', 150, 438, 84, 9, 2);
  painter.fillBox('#c8475a', 318, 434, 76, 13, 2);
  painter.fillBox('#5b3a8a', 410, 426, 14, 21, 3);
  painter.fillBox('#e7e4da', 560, 418, 68, 29, 4);
  painter.fillBox('#27352f', 568, 424, 36, 10, 2);
}
