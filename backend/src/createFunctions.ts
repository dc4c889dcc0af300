import type { GetContext } from './context';
import { defineCreateWidgetToken } from './handlers/createWidgetToken';
import { defineDeleteMyData } from './handlers/deleteMyData';
import { defineGetWidgetSnapshot } from './handlers/getWidgetSnapshot';
import { defineLogSearchTerm } from './handlers/logSearchTerm';
import { defineOnAlertSettingsChanged } from './handlers/onAlertSettingsChanged';
import { defineOnFolderDeleted } from './handlers/onFolderDeleted';
import { defineOnNearEdgeChanged } from './handlers/onNearEdgeChanged';
import { defineOnWalletCreated } from './handlers/onWalletCreated';
import { defineOnWalletDeleted } from './handlers/onWalletDeleted';
import { defineRefreshPosition } from './handlers/refreshPosition';
import { defineResolveEnsNames } from './handlers/resolveEnsNames';
import { defineRetryWalletScan } from './handlers/retryWalletScan';
import { defineSendTestAlert } from './handlers/sendTestAlert';
import { defineCheckPositions } from './jobs/checkPositions';
import { defineRefreshPools } from './jobs/refreshPools';
import { defineReviewAccounts } from './jobs/reviewAccounts';
import { defineWatchPools } from './jobs/watchPools';
import { defineCheckLargeWallet } from './tasks/checkLargeWallet';
import { defineCheckShard } from './tasks/checkShard';
import { defineDeliverAlerts } from './tasks/deliverAlerts';
import { defineRefreshNetworkPools } from './tasks/refreshNetworkPools';
import { defineReviewAccountPage } from './tasks/reviewAccountPage';
import { defineScanThrottledWallet } from './tasks/scanThrottledWallet';
import { defineScanWallet } from './tasks/scanWallet';
import { defineWatchShard } from './tasks/watchShard';

/** Every Cloud Function, under its deployed name. */
export function createFunctions(getContext: GetContext) {
  return {
    // Callables and HTTP endpoints
    createWidgetToken: defineCreateWidgetToken(getContext),
    deleteMyData: defineDeleteMyData(getContext),
    getWidgetSnapshot: defineGetWidgetSnapshot(getContext),
    logSearchTerm: defineLogSearchTerm(getContext),
    refreshPosition: defineRefreshPosition(getContext),
    resolveEnsNames: defineResolveEnsNames(getContext),
    retryWalletScan: defineRetryWalletScan(getContext),
    sendTestAlert: defineSendTestAlert(getContext),

    // Firestore triggers
    onAlertSettingsChanged: defineOnAlertSettingsChanged(getContext),
    onFolderDeleted: defineOnFolderDeleted(getContext),
    onNearEdgeChanged: defineOnNearEdgeChanged(getContext),
    onWalletCreated: defineOnWalletCreated(getContext),
    onWalletDeleted: defineOnWalletDeleted(getContext),

    // Schedules
    checkPositions: defineCheckPositions(getContext),
    refreshPools: defineRefreshPools(getContext),
    reviewAccounts: defineReviewAccounts(getContext),
    watchPools: defineWatchPools(getContext),

    // Task queues
    checkLargeWallet: defineCheckLargeWallet(getContext),
    checkShard: defineCheckShard(getContext),
    deliverAlerts: defineDeliverAlerts(getContext),
    refreshNetworkPools: defineRefreshNetworkPools(getContext),
    reviewAccountPage: defineReviewAccountPage(getContext),
    scanThrottledWallet: defineScanThrottledWallet(getContext),
    scanWallet: defineScanWallet(getContext),
    watchShard: defineWatchShard(getContext),
  };
}
