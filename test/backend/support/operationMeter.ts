import { InterceptingCall, type Interceptor } from '@grpc/grpc-js';

const INDEX_ENTRIES_PER_READ = 1000;

/** The billable parts of Firestore's gRPC responses. */
type FirestoreResponse = {
  document?: object;
  found?: object;
  missing?: string;
  writeResults?: object[];
  result?: { aggregateFields?: Record<string, { integerValue?: string }> };
};

export type OperationCounts = { readCount: number; writeCount: number };

export type OperationMeter = {
  interceptor: Interceptor;
  measure(action: () => Promise<unknown>): Promise<OperationCounts>;
};

function countReads(response: FirestoreResponse): number {
  // An aggregation is billed by its row count, which must be its first field.
  const rowCount = response.result?.aggregateFields?.aggregate_0?.integerValue;
  if (rowCount !== undefined) {
    return Math.ceil(Number(rowCount) / INDEX_ENTRIES_PER_READ);
  }
  return response.document || response.found || response.missing ? 1 : 0;
}

function createCountingInterceptor(totals: OperationCounts): Interceptor {
  return (options, nextCall) => {
    // A query is billed one read even without results.
    const isQuery = /Query$|\/List/.test(options.method_definition.path);
    let prepaidReadCount = isQuery ? 1 : 0;
    totals.readCount += prepaidReadCount;

    return new InterceptingCall(nextCall(options), {
      start: (metadata, _listener, startCall) =>
        startCall(metadata, {
          // A failed call yields a null response.
          onReceiveMessage(response: FirestoreResponse | null, next) {
            const readCount = countReads(response ?? {});
            totals.readCount += Math.max(0, readCount - prepaidReadCount);
            totals.writeCount += response?.writeResults?.length ?? 0;
            prepaidReadCount = Math.max(0, prepaidReadCount - readCount);
            next(response);
          },
        }),
    });
  };
}

/** Counts billable operations on the wire. */
export function createOperationMeter(): OperationMeter {
  const totals: OperationCounts = { readCount: 0, writeCount: 0 };
  return {
    interceptor: createCountingInterceptor(totals),
    async measure(action) {
      const before = { ...totals };
      await action();
      return {
        readCount: totals.readCount - before.readCount,
        writeCount: totals.writeCount - before.writeCount,
      };
    },
  };
}
