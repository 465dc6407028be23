/** Shapes on a canvas of 120 by 90 units. */
export class Brush {
  private state = 7;

  constructor(private readonly canvas: CanvasRenderingContext2D) {}

  /** The same numbers every time, so that a scene always looks the same. */
  random(min: number, max: number): number {
    this.state = (this.state * 48271) % 2147483647;
    return min + ((this.state % 10007) / 10007) * (max - min);
  }

  wash(colors: string[], top = 0, bottom = 90): void {
    const gradient = this.canvas.createLinearGradient(0, top, 0, bottom);
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    this.canvas.fillStyle = gradient;
    this.canvas.fillRect(0, top, 120, bottom - top);
  }

  shape(color: string, path: string): void {
    this.canvas.fillStyle = color;
    this.canvas.fill(new Path2D(path));
  }

  box(color: string, x: number, y: number, width: number, height: number): void {
    this.shape(color, `M${x} ${y}h${width}v${height}h${-width}Z`);
  }

  disc(color: string, x: number, y: number, r: number, ry = r): void {
    this.shape(color, `M${x - r} ${y}a${r} ${ry} 0 1 0 ${2 * r} 0a${r} ${ry} 0 1 0 ${-2 * r} 0`);
  }

  glow(color: string, x: number, y: number, r: number): void {
    const halo = this.canvas.createRadialGradient(x, y, r, x, y, r * 4);
    halo.addColorStop(0, `${color}88`);
    halo.addColorStop(1, `${color}00`);
    this.canvas.fillStyle = halo;
    this.canvas.fillRect(x - r * 4, y - r * 4, r * 8, r * 8);
    this.disc(color, x, y, r);
  }

  /** Rolling ground, or with `jag` a range of peaks. */
  ridge(color: string, y: number, rise: number, jag = 0): void {
    const phase = this.random(0, 6);
    let path = 'M0 90';
    for (let x = 0; x <= 132; x += jag ? 11 : 1) {
      path += `L${x} ${y + Math.sin(phase + x / 19) * rise + this.random(-jag, jag)}`;
    }
    this.shape(color, `${path}V90Z`);
  }

  specks(color: string, count: number, top: number, bottom: number, r: number): void {
    for (let n = 0; n < count; n++) {
      this.disc(color, this.random(0, 120), this.random(top, bottom), this.random(r / 3, r));
    }
  }

  pines(color: string, count: number, y: number, height: number): void {
    for (let n = 0; n < count; n++) {
      const [x, h] = [this.random(0, 120), this.random(height * 0.6, height)];
      for (const tier of [0.45, 0.72, 1]) {
        this.shape(
          color,
          `M${x} ${y - h + (tier - 0.45) * h * 0.6}L${x + h * tier * 0.26} ${y - h + h * tier}h${-h * tier * 0.52}Z`,
        );
      }
    }
  }

  ripples(color: string, x: number, top: number, bottom: number): void {
    for (let y = top + 1; y < bottom; y += 1.8) {
      this.disc(color, x + this.random(-3, 3), y, this.random(2, 5) + (y - top) / 4, 0.25);
    }
  }

  couple(color: string, x: number, ground: number): void {
    for (const [dx, height] of [
      [-1.5, 8],
      [1.5, 7.3],
    ] as const) {
      this.disc(color, x + dx * 0.85, ground - height, 1.15);
      this.shape(
        color,
        `M${x + dx - 1.2} ${ground + 1}l-0.3 ${1.6 - height}a1.5 1.5 0 0 1 3 0l-0.3 ${height - 1.6}Z`,
      );
    }
  }
}
