import type { Schemas } from '@/api/types';

import type { SceneContext } from './defineScene';

/** The demo member owns "Seoul Noodle Club". */
export async function findCrewId({ request }: SceneContext, name = 'Seoul Noodle Club'): Promise<string> {
  const { items } = await request<Schemas['CrewPage']>('GET', `/crews?q=${name}`);
  return items[0]?.id ?? '';
}

export function openSection({ page, t }: SceneContext, name: 'spots' | 'outings' | 'members'): Promise<void> {
  return page.getByRole('tab', { name: t(`crew.sections.${name}`) }).click();
}
