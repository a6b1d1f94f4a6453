import type { Position } from '../../domain/distance.js';

/** Holds the positions of a fixed set of nodes in 24 bytes each; a country needs millions. */
export class NodePositionIndex {
  private readonly sortedIds: Float64Array;
  private readonly coordinates: Float64Array;

  constructor(nodeIds: number[]) {
    this.sortedIds = Float64Array.from(nodeIds).sort();
    this.coordinates = new Float64Array(2 * nodeIds.length).fill(NaN);
  }

  /** Ignores a node that is not in the set. */
  setPosition(nodeId: number, { lat, lon }: Position): void {
    const index = this.findIndex(nodeId);
    if (index >= 0) this.coordinates.set([lat, lon], 2 * index);
  }

  /** Omits the nodes that have no position, as at the edge of a clipped extract. */
  getPositions(nodeIds: number[]): Position[] {
    return nodeIds.flatMap(nodeId => {
      const offset = 2 * this.findIndex(nodeId);
      const lat = this.coordinates[offset] ?? NaN;
      const lon = this.coordinates[offset + 1] ?? NaN;
      return Number.isNaN(lat) ? [] : { lat, lon };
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
