import { clear } from 'idb-keyval';

/** The first option of each control is its default, and has no URL parameter. */
const CONTROLS: { param: string; label: string; options: Record<string, string> }[] = [
  {
    param: 'location',
    label: 'Location',
    options: {
      'In the language’s country': '',
      'Café de Flore, Paris': '48.8541,2.3326',
      'Brasserie Lipp, Paris': '48.8537,2.3324',
      'Pantheon, Rome': '41.8986,12.4769',
      'Sensō-ji, Tokyo': '35.7147,139.7966',
      'Open sea': '45,-10',
      'Permission denied': 'denied',
      'Location off': 'off',
      'No position': 'timeout',
    },
  },
  { param: 'accuracyM', label: 'Accuracy', options: { Precise: '', Approximate: '2000' } },
  { param: 'network', label: 'Network', options: { Online: '', Offline: 'offline' } },
  {
    param: 'places',
    label: 'Place service',
    options: {
      'Real server': '',
      'Near a venue': 'venue',
      'Unnamed pharmacy': 'pharmacy',
      'HTTP 429': '429',
    },
  },
  { param: 'voice', label: 'Voice', options: { Installed: '', Missing: 'missing' } },
];

function setParam(param: string, value: string): void {
  const url = new URL(location.href);
  if (value) url.searchParams.set(param, value);
  else url.searchParams.delete(param);
  // A new position needs no page load, so Live sees it as a walk.
  if (!/^-?\d.*,/.test(value) || location.search.includes('denied')) return location.assign(url);
  history.replaceState(null, '', url);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function resetApp(): Promise<void> {
  localStorage.clear();
  await clear();
  location.reload();
}

export function PreviewControls() {
  const params = new URLSearchParams(location.search);
  return (
    <>
      <strong>Preview controls</strong>
      {CONTROLS.map(({ param, label, options }) => {
        const value = params.get(param) ?? '';
        const entries = Object.values(options).includes(value)
          ? options
          : { ...options, [value]: value };
        return (
          <label key={param}>
            {label}
            <select defaultValue={value} onChange={event => setParam(param, event.target.value)}>
              {Object.entries(entries).map(([title, optionValue]) => (
                <option key={title} value={optionValue}>
                  {title}
                </option>
              ))}
            </select>
          </label>
        );
      })}
      <button onClick={() => void resetApp()}>Reset to a fresh install</button>
      <a href="/stories.html">Stories</a>
    </>
  );
}
