import type { WidgetStore } from '../WidgetStore';
import NativeEarshot from './specs/NativeEarshot';

export function createWidgetStore(): WidgetStore {
  return {
    writeRotationSet: rotationSet => NativeEarshot.writeRotationSet(JSON.stringify(rotationSet)),
  };
}
