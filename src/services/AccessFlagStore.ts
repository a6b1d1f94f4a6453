import * as v from 'valibot';

export const accessFlagSchema = v.object({
  unlocked: v.boolean(),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type AccessFlag = v.InferOutput<typeof accessFlagSchema>;

/** The user's private cloud copy of the flag. The local copy lives in KeyValueStorage. */
export interface AccessFlagStore {
  /** False where the platform has no cloud copy, so that only the local value exists. */
  isCloudBacked: boolean;
  /** Resolves with null for a missing or malformed value. Rejects when the cloud is unreachable. */
  read(): Promise<AccessFlag | null>;
  write(flag: AccessFlag): Promise<void>;
}
