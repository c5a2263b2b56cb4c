const BYTES_PER_MB = 1e6;

/** Writes to standard error: one line that updates on a terminal, otherwise a line each 10%. */
export class Progress {
  private readBytes = 0;
  private shownPct = 0;

  constructor(private readonly totalBytes: number) {}

  addBytes(byteCount: number): void {
    this.readBytes += byteCount;
    const stepPct = process.stderr.isTTY ? 0.1 : 10;
    const readPct = Math.floor((this.readBytes * 100) / this.totalBytes / stepPct) * stepPct;
    if (readPct === this.shownPct) return;
    this.shownPct = readPct;

    const [readMb, totalMb] = [this.readBytes, this.totalBytes].map((bytes) =>
      Math.ceil(bytes / BYTES_PER_MB),
    );
    const line = `Checking: ${Math.floor(readPct)}% (${readMb} of ${totalMb} MB)`;
    this.clearLine();
    process.stderr.write(process.stderr.isTTY ? line : `${line}\n`);
  }

  /** Call this before other output. */
  clearLine(): void {
    if (!process.stderr.isTTY) return;
    process.stderr.cursorTo(0);
    process.stderr.clearLine(0);
  }
}
