import type { DemoData, PriceTarget } from '../../stack/devApiTypes';

export async function fetchDemoData(): Promise<DemoData> {
  const response = await fetch('/dev/demo');
  return response.json();
}

export async function movePrice(
  poolId: string,
  target: PriceTarget,
): Promise<void> {
  const response = await fetch(`/dev/demo/pools/${poolId}/${target}`, {
    method: 'POST',
  });
  if (!response.ok) {
    throw new Error(
      `The swap in pool ${poolId} failed with HTTP ${response.status}.`,
    );
  }
}
