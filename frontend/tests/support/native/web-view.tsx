// react-native-webview, as far as what it does with an address.
import fs from 'node:fs';
import { createElement } from 'react';
import { Platform } from 'react-native';

export function WebView(props) {
  const { uri } = props.source;
  if (Platform.OS === 'ios' && uri && !/^\w+:\/\/[^/]/.test(uri)) {
    // RNCWebViewImpl.m gives an address with no host to loadFileURL, which raises on any but a file's.
    if (!uri.startsWith('file://')) throw new Error(`${uri.slice(0, 30)} is not a file URL`);
    fs.accessSync(uri.replace('file://', ''));
  }
  return createElement('WebView', props);
}
