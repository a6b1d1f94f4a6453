export interface Sharing {
  /** Opens the system's share sheet with `text`. Dismissing the sheet is not a failure. */
  shareText(text: string): Promise<void>;
}
