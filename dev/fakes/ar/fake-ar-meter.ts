import type { Scenario } from '@/dev/fakes/scenario';
import { createArMeter } from '@/lib/ar/ar-meter';
import type { ArCamera, ArMeter } from '@/lib/services';

const FIXED_LENGTH_MM = 250;

/** Under `arFixedLength` and `arCancelled` it answers at once; otherwise it opens the AR screen. */
export function createFakeArMeter(camera: ArCamera, scenario: Scenario): ArMeter {
  const meter = createArMeter(camera);
  return {
    ...meter,
    async measure() {
      if (scenario.arFixedLength) return { status: 'measured', lengthMm: FIXED_LENGTH_MM };
      return scenario.arCancelled ? { status: 'cancelled' } : meter.measure();
    },
  };
}
