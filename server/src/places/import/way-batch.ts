import { NodeIdList } from './node-position-index.js';

/** A range of a file's relevant ways whose node positions fit in memory together. */
export class WayBatch {
  readonly nodeIds = new NodeIdList();
  private endIndex: number;

  constructor(
    readonly startIndex: number,
    private readonly maxNodeCount: number,
  ) {
    this.endIndex = startIndex;
  }

  /** Adds the way only if it is the next after the range, and the batch is not full. */
  tryAddWay(wayIndex: number, nodeIds: number[]): void {
    if (wayIndex !== this.endIndex || this.nodeIds.length >= this.maxNodeCount) return;
    this.nodeIds.addIds(nodeIds);
    this.endIndex++;
  }

  hasWay(wayIndex: number): boolean {
    return wayIndex >= this.startIndex && wayIndex < this.endIndex;
  }

  createNextBatch(): WayBatch {
    return new WayBatch(this.endIndex, this.maxNodeCount);
  }
}
