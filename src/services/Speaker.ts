export interface Utterance {
  audioText: string;
  /** A BCP 47 tag, such as `pt-PT`. */
  locale: string;
  /** A multiple of normal speed. */
  rate: number;
}

export interface Speaker {
  /** Stops the current utterance first. Resolves when `utterance` ends or is stopped. */
  speak(utterance: Utterance): Promise<void>;
  /** Never rejects. */
  stop(): Promise<void>;
  /** Whether an installed voice speaks `locale` without a network. Reads the voices each time. */
  hasVoice(locale: string): Promise<boolean>;
  /** Opens the system's voice installer. Absent where the platform has no such screen to open. */
  openVoiceInstaller?: () => Promise<void>;
}
