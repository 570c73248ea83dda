export { GroupStack as default } from '@/components/shell/GroupStack';
