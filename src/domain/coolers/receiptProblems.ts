import { isTooWarm } from '../packingCheck';
import { type CoolerOverview, listSamples } from './overview';

export function hasReceiptProblem({ receipt, bottles }: CoolerOverview): boolean {
  if (receipt === null) return false;
  const { isSealIntact, temperatureC, rejectedSamples } = receipt.details;
  return (
    !isSealIntact || rejectedSamples.length > 0 || isTooWarm(temperatureC, listSamples(bottles))
  );
}
