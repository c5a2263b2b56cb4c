/** Flat shapes on a canvas, one call each. */
export class Painter {
  constructor(private readonly context: CanvasRenderingContext2D) {}

  fillBox(color: string, x: number, y: number, width: number, height: number, radius = 0): void {
    this.fillPath(color, (path) => path.roundRect(x, y, width, height, radius));
  }

  fillEllipse(color: string, x: number, y: number, radiusX: number, radiusY = radiusX): void {
    this.fillPath(color, (path) => path.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI));
  }

  fillPolygon(color: string, ...points: [x: number, y: number][]): void {
    this.fillPath(color, (path) => points.forEach(([x, y]) => path.lineTo(x, y)));
  }

  drawLine(color: string, width: number, x1: number, y1: number, x2: number, y2: number): void {
    this.context.strokeStyle = color;
    this.context.lineWidth = width;
    this.context.lineCap = 'round';
    this.context.beginPath();
    this.context.moveTo(x1, y1);
    this.context.lineTo(x2, y2);
    this.context.stroke();
  }

  drawText(color: string, fontSize: number, centerX: number, y: number, text: string): void {
    this.context.fillStyle = color;
    this.context.font = `bold ${fontSize}px Roboto, sans-serif`;
    this.context.textAlign = 'center';
    this.context.fillText(text, centerX, y);
  }

  private fillPath(color: string, tracePath: (path: CanvasPath) => void): void {
    this.context.fillStyle = color;
    this.context.beginPath();
    tracePath(this.context);
    this.context.fill();
  }
}
