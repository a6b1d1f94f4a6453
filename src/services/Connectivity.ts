export interface Connectivity {
  /** An unknown state counts as online. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each later change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
