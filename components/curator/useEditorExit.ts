import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigateBack } from '@/utils/navigation';

/** Guards unsaved input. Returns a function that closes the editor after a successful write. */
export function useEditorExit(hasUnsavedChanges: boolean): () => void {
  const disableDiscardGuard = useDiscardGuard(hasUnsavedChanges);
  return () => {
    disableDiscardGuard();
    navigateBack();
  };
}
