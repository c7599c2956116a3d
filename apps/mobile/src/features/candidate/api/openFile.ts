import { Linking } from 'react-native';
import { call, reportFailure, serverUrl } from '@/api';

/** Links expire, so one is asked for at each opening. */
export function openFile(id: string): void {
  call('getFileLink', { params: { id } })
    .then(({ url }) => Linking.openURL(serverUrl(url)))
    .catch(reportFailure);
}
