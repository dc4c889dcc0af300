import type { Address } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import {
  encodeDeployData,
  encodeFunctionData,
  maxUint128,
  type Hex,
} from 'viem';
import { deriveAddress } from '../deriveAddress';
import { getArtifact } from './artifacts';
import type { LocalClient } from './client';

/** The deployer and owner of every contract. */
export const ADMIN_ADDRESS = deriveAddress('admin');
export const ROUTER_ADDRESS = deriveAddress('router');
export const MULTICALL3_ADDRESS = '0xca11bde05977b3631167028862be2a173976ca11';

export function getContract(
  client: LocalClient,
  contractName: string,
  address: Address,
) {
  const { abi, bytecode } = getArtifact(contractName);

  function encode(functionName: string, args: unknown[]): Hex {
    return encodeFunctionData({ abi, functionName, args });
  }

  return {
    address,
    encode,

    read<Result>(functionName: string, args: unknown[] = []) {
      const request = { abi, address, functionName, args };
      return client.readContract(request) as Promise<Result>;
    },

    write(functionName: string, args: unknown[], from?: Address) {
      const data = encode(functionName, args);
      return client.mineTransaction({ from, to: address, data });
    },

    /** Runs the creation code at `address` itself, so that immutables and storage match a real deployment there. */
    async install(args: unknown[] = []) {
      const creationCode = encodeDeployData({ abi, bytecode, args });
      await client.setCode({ address, bytecode: creationCode });
      const { data: runtimeCode } = await client.call({
        account: ADMIN_ADDRESS,
        to: address,
      });
      invariant(runtimeCode, `${contractName} returned no runtime code`);
      await client.mineTransaction({ from: ADMIN_ADDRESS, to: address });
      await client.setCode({ address, bytecode: runtimeCode });
    },

    /** Lets the contract pay native coins from its own balance, so that no caller sends any. */
    fund() {
      return client.setBalance({ address, value: maxUint128 });
    },
  };
}

export type LocalContract = ReturnType<typeof getContract>;
