import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDeviceState } from '../device/state';

const IFRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** @param {import('../../src/services/types').HostedPageProps} props */
export function FakeHostedPage({ url, onLoad, onError, style }) {
  // A cross-origin iframe does not report load failures, so only the offline failure is simulated.
  const [hasFailed] = useState(getDeviceState().isOffline);
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    if (hasFailed) {
      reportError();
    }
  }, [hasFailed]);

  return (
    <View style={[styles.container, style]}>
      {!hasFailed && (
        <iframe title="Hosted page" src={url} style={IFRAME_STYLE} onLoad={() => onLoad()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
