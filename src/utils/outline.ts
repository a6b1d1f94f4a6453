import { METRES_PER_LATITUDE_DEGREE, type Position } from './geometry';

/** Projects `ring` onto a plane around `position`, which suffices over a few kilometres. */
function measureRing(position: Position, ring: Position[]) {
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  const points = ring.map(({ lat, lon }) => ({
    x: (lon - position.lon) * longitudeScale * METRES_PER_LATITUDE_DEGREE,
    y: (lat - position.lat) * METRES_PER_LATITUDE_DEGREE,
  }));
  let isInside = false;
  let edgeDistanceM = Infinity;
  let start = points.at(-1) ?? { x: 0, y: 0 };
  for (const end of points) {
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    if (start.y > 0 !== end.y > 0 && start.x - (start.y * dx) / dy > 0) isInside = !isInside;
    const projection = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy) || 0;
    const fraction = Math.max(0, Math.min(1, projection));
    const distanceM = Math.hypot(start.x + fraction * dx, start.y + fraction * dy);
    edgeDistanceM = Math.min(edgeDistanceM, distanceM);
    start = end;
  }
  return { isInside, edgeDistanceM };
}

/** `outline` is an outer ring followed by its holes. The distance is 0 inside. */
export function getOutlineDistanceM(position: Position, outline: Position[][]): number {
  const outer = measureRing(position, outline[0] ?? []);
  if (!outer.isInside) return outer.edgeDistanceM;
  const holes = outline.slice(1).map(ring => measureRing(position, ring));
  return holes.find(hole => hole.isInside)?.edgeDistanceM ?? 0;
}
