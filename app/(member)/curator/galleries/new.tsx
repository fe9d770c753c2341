import type { ReactElement } from 'react';

import { GalleryEditor } from '@/components/curator/GalleryEditor';

export default function NewGalleryScreen(): ReactElement {
  return <GalleryEditor />;
}
