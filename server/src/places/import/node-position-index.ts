import type { Position } from '../../domain/distance.js';

// OpenStreetMap stores 7 decimals, which fit a 32-bit integer.
const UNITS_PER_DEGREE = 1e7;
const NO_POSITION = 2 ** 31 - 1;

/** Collects node ids outside the JavaScript heap, in 8 bytes each. */
export class NodeIdList {
  length = 0;
  private ids = new Float64Array(1024);

  addIds(nodeIds: number[]): void {
    if (this.length + nodeIds.length > this.ids.length) {
      const largerIds = new Float64Array(2 * (this.length + nodeIds.length));
      largerIds.set(this.ids);
      this.ids = largerIds;
    }
    this.ids.set(nodeIds, this.length);
    this.length += nodeIds.length;
  }

  /** Sorts and deduplicates in place, since a copy would double the memory. */
  sortIds(): Float64Array {
    let distinctCount = 0;
    for (const id of this.ids.subarray(0, this.length).sort()) {
      if (id !== this.ids[distinctCount - 1]) this.ids[distinctCount++] = id;
    }
    return this.ids.subarray(0, distinctCount);
  }
}

/** Holds the positions of a fixed set of nodes in 16 bytes each; a country needs millions. */
export class NodePositionIndex {
  private readonly coordinates: Int32Array;

  constructor(private readonly sortedIds: Float64Array) {
    this.coordinates = new Int32Array(2 * sortedIds.length).fill(NO_POSITION);
  }

  /** Ignores a node that is not in the set. */
  setPosition(nodeId: number, { lat, lon }: Position): void {
    const index = this.findIndex(nodeId);
    if (index < 0) return;
    this.coordinates[2 * index] = Math.round(lat * UNITS_PER_DEGREE);
    this.coordinates[2 * index + 1] = Math.round(lon * UNITS_PER_DEGREE);
  }

  /** Omits the nodes that have no position, as at the edge of a clipped extract. */
  getPositions(nodeIds: number[]): Position[] {
    return nodeIds.flatMap(nodeId => {
      const offset = 2 * this.findIndex(nodeId);
      const lat = this.coordinates[offset] ?? NO_POSITION;
      const lon = this.coordinates[offset + 1] ?? NO_POSITION;
      return lat === NO_POSITION
        ? []
        : { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE };
    });
  }

  private findIndex(nodeId: number): number {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.sortedIds[middle] ?? Infinity) < nodeId) low = middle + 1;
      else high = middle;
    }
    return this.sortedIds[low] === nodeId ? low : -1;
  }
}
