import type { Haptics } from '@services/haptics/Haptics';

export type MemoryHaptics = Haptics & { impactCount: number; successCount: number };

export function createMemoryHaptics(): MemoryHaptics {
  const haptics: MemoryHaptics = {
    impactCount: 0,
    successCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
    playSuccess() {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
