export const PACK_FAILURE_MESSAGES = {
  offline: 'No connection',
  wasOffline: 'You were offline, and can try again now',
  connectionLost: 'The connection dropped',
  stalled: 'The download stopped responding',
  interrupted: 'The app closed during the download',
  serverError: 'The server had a problem',
  notPublished: 'This language isn’t available yet',
  emptyBody: 'The server sent nothing',
  captivePortal: 'Sign in to this Wi-Fi first',
  invalid: 'The download was damaged',
  incomplete: 'The download is missing phrases',
  tooLarge: 'The download is too large',
  newerSchema: 'Update Earshot to get this language',
  storageFull: 'Free up some space on this phone',
  storageError: 'It couldn’t be saved on this phone',
};

export type PackFailureReason = keyof typeof PACK_FAILURE_MESSAGES;

export class PackError extends Error {
  constructor(
    readonly reason: PackFailureReason,
    readonly detail?: unknown,
  ) {
    super(`Pack operation failed with reason "${reason}"`);
  }
}

/** Any error but a PackError comes from SQLite, whose message is the only sign of its cause. */
export function getFailureReason(error: unknown): PackFailureReason {
  if (error instanceof PackError) return error.reason;
  const message = error instanceof Error ? error.message : '';
  if (/disk is full|SQLITE_FULL/i.test(message)) return 'storageFull';
  return /constraint/i.test(message) ? 'invalid' : 'storageError';
}
