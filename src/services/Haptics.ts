export interface Haptics {
  playTap(): void;
}
