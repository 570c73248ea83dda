export { JoinByCodeScreen as default } from '@/components/networks/JoinByCodeScreen';
