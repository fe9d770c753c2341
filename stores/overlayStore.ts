import { create } from 'zustand';

import type { IconName } from '@/constants/icons';

export interface MenuAction {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Defined only for the options of a single choice. */
  isSelected?: boolean;
  onPress: () => unknown;
}

interface ActionMenu {
  title?: string;
  actions: MenuAction[];
}

interface Confirmation {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Overlays {
  actionMenu: ActionMenu | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<Overlays>()(() => ({ actionMenu: null, confirmation: null }));

export function showActionMenu(actionMenu: ActionMenu): void {
  useOverlayStore.setState({ actionMenu });
}

export function closeActionMenu(): void {
  useOverlayStore.setState({ actionMenu: null });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }));
}

export function closeOverlays(): void {
  closeActionMenu();
  answerConfirmation(false);
}

export function answerConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}
