import type { ReactElement } from 'react';

import { SnapComposer } from '@/components/snap/SnapComposer';

export default function NewSnapScreen(): ReactElement {
  return <SnapComposer />;
}
