export interface DeepLinkSource {
  /** The URL that started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
