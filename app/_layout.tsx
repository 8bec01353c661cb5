export { ErrorScreen as ErrorBoundary } from '@/ui/shell/ErrorScreen';
export { RootLayout as default } from '@/ui/shell/RootLayout';
