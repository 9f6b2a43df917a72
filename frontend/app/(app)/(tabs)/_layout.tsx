export { SectionTabs as default } from '@/features/navigation/components/SectionTabs';
