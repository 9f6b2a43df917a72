// expo-image, as far as the copies that it keeps of what it shows.
import fs from 'node:fs';
import { createElement, useEffect } from 'react';

import { device } from '../device';
import { cacheFile, File } from './file-system';

export function Image({ cachePolicy = 'disk', ...props }) {
  const { uri } = props.source;
  useEffect(() => {
    if (cachePolicy.includes('disk')) cacheFile('Images', fs.readFileSync(new File(uri).path));
  }, [cachePolicy, uri]);
  return createElement('Image', props);
}

Image.clearDiskCache = async () => fs.rmSync(device.folder('cache/Images'), { recursive: true });
