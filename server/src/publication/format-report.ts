import type { VenueLink } from './linking/select-place.js';
import type { PublicationReport } from './pack-publisher.service.js';

export function formatSummary({ code, version, outcome, links }: PublicationReport): string {
  if (outcome === 'kept') {
    return `${code}: version ${version} stays published, but the directory ${code}/ is missing`;
  }
  const linkedCount = links.filter(link => link.place).length;
  return `${code}: version ${version} ${outcome}, ${linkedCount} of ${links.length} venues linked`;
}

export function formatLink(link: VenueLink): string {
  const venue = `${link.venue.id} "${link.venue.name}"`;
  if (!link.place) return `Unlinked ${venue}: ${link.reason}`;
  const { osmId, name, category, distanceM } = link.place;
  return `Linked ${venue}: ${osmId} "${name ?? ''}" (${category}, ${Math.round(distanceM)} m)`;
}
