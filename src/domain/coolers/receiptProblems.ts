import { MAX_COOLER_TEMPERATURE_C } from '../packingCheck';

interface ReceiptFindings {
  isSealIntact: boolean;
  temperatureC: number | null;
  rejectedSamples: readonly unknown[];
}

export function hasReceiptProblem({
  isSealIntact,
  temperatureC,
  rejectedSamples,
}: ReceiptFindings): boolean {
  return (
    !isSealIntact || (temperatureC ?? 0) > MAX_COOLER_TEMPERATURE_C || rejectedSamples.length > 0
  );
}
