import type { Stores } from '../stores';

/** Applies the phone's connectivity report. Null means unknown, which is not offline. */
export function reportConnectivity({ connection }: Stores, isConnected: boolean | null): void {
  const isReportedOffline = isConnected === false;
  if (isReportedOffline !== connection.getState().isReportedOffline) {
    connection.setState({ isReportedOffline, status: isReportedOffline ? 'offline' : 'online' });
  }
}

/** Applies the outcome of a request. A reply overrides the phone's report. */
export function reportReachability({ connection }: Stores, isReachable: boolean): void {
  const failureStatus = connection.getState().isReportedOffline ? 'offline' : 'unreachable';
  connection.setState({ status: isReachable ? 'online' : failureStatus });
}
