export { useTagList } from '@/hooks/useLabels';
