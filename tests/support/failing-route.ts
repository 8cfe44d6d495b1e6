export function FailingRoute() {
  throw new Error('Simulated render error');
}
