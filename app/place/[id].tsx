export { PlaceLinkScreen as default } from '@/ui/shell/PlaceLinkScreen';
