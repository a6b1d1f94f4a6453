export const WIDGET_INTERVAL_HOURS = 3;

export interface WidgetPhrase {
  id: string;
  target: string;
  pronunciation: string;
  english: string;
  /** A BCP 47 tag. It selects Japanese glyph forms and the screen reader's voice. */
  locale: string;
  /** The deep link that a tap opens. */
  url: string;
}

/** The widget shows `phrases[floor(hoursSinceEpoch / intervalHours) % phrases.length]`. */
export interface RotationSet {
  intervalHours: number;
  /** Shown when `phrases` is empty. */
  emptyMessage: string;
  phrases: WidgetPhrase[];
}

export interface WidgetStore {
  /** Stores `rotationSet` where the widget reads it, and reloads the widget. */
  writeRotationSet(rotationSet: RotationSet): Promise<void>;
}
