import type { LonLat } from '@modules/city/model';

/**
 * Positions by node id. A city has millions, and extracts list them in id order, so they go into
 * flat arrays, far smaller than a Map. Only those that come out of order go into a Map.
 */
export class NodeStore {
  private readonly ids: number[] = [];
  private readonly lons: number[] = [];
  private readonly lats: number[] = [];
  private readonly strays = new Map<number, LonLat>();
  private lastFound = 0;

  add(id: number, lon: number, lat: number): void {
    if (this.ids.length > 0 && id <= this.ids[this.ids.length - 1]) {
      this.strays.set(id, [lon, lat]);
      return;
    }
    this.ids.push(id);
    this.lons.push(lon);
    this.lats.push(lat);
  }

  get(id: number): LonLat | undefined {
    // The nodes of a way were mostly drawn one after another.
    const index = this.ids[this.lastFound + 1] === id ? this.lastFound + 1 : this.search(id);
    if (this.ids[index] !== id) return this.strays.get(id);
    this.lastFound = index;
    return [this.lons[index], this.lats[index]];
  }

  private search(id: number): number {
    let low = 0;
    let high = this.ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
