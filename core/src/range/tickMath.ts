export const MIN_TICK = -887272;
export const MAX_TICK = 887272;

const MAX_UINT256 = (1n << 256n) - 1n;
const Q32 = 1n << 32n;

/** Entry i is 1 / sqrt(1.0001)^(2^i) in Q128, rounded as the contracts round it. */
const RECIPROCAL_FACTORS_X128 = [
  0xfffcb933bd6fad37aa2d162d1a594001n,
  0xfff97272373d413259a46990580e213an,
  0xfff2e50f5f656932ef12357cf3c7fdccn,
  0xffe5caca7e10e4e61c3624eaa0941cd0n,
  0xffcb9843d60f6159c9db58835c926644n,
  0xff973b41fa98c081472e6896dfb254c0n,
  0xff2ea16466c96a3843ec78b326b52861n,
  0xfe5dee046a99a2a811c461f1969c3053n,
  0xfcbe86c7900a88aedcffc83b479aa3a4n,
  0xf987a7253ac413176f2b074cf7815e54n,
  0xf3392b0822b70005940c7a398e4b70f3n,
  0xe7159475a2c29b7443b29c7fa6e889d9n,
  0xd097f3bdfd2022b8845ad8f792aa5825n,
  0xa9f746462d870fdf8a65dc1f90e061e5n,
  0x70d869a156d2a1b890bb3df62baf32f7n,
  0x31be135f97d08fd981231505542fcfa6n,
  0x9aa508b5b7a84e1c677de54f3e99bc9n,
  0x5d6af8dedb81196699c329225ee604n,
  0x2216e584f5fa1ea926041bedfe98n,
  0x48a170391f7dc42444e8fa2n,
];

/** Returns sqrt(1.0001^tick) in Q96, bit for bit as the pools compute it. */
export function getSqrtPriceAtTick(tick: number): bigint {
  if (!Number.isInteger(tick) || tick < MIN_TICK || tick > MAX_TICK) {
    throw new RangeError(`tick ${tick} is outside [MIN_TICK, MAX_TICK]`);
  }
  const absoluteTick = Math.abs(tick);
  const reciprocalX128 = RECIPROCAL_FACTORS_X128.reduce(
    (product, factor, bitIndex) =>
      absoluteTick & (1 << bitIndex) ? (product * factor) >> 128n : product,
    1n << 128n,
  );
  const sqrtPriceX128 =
    tick > 0 ? MAX_UINT256 / reciprocalX128 : reciprocalX128;
  return (sqrtPriceX128 + Q32 - 1n) / Q32;
}
