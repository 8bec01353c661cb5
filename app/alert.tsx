export { AlertScreen as default } from '@/ui/alerts/AlertScreen';
